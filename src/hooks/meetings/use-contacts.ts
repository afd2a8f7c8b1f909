import { getContactsResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { useResource } from '@/hooks/sync/use-resource';

const NO_CONTACTS: readonly Schemas['Person'][] = [];

/** The people from the user's earlier meetings, most recent first. Available offline once loaded. */
export function useContacts(): readonly Schemas['Person'][] {
  return useResource(getContactsResource()).data?.items ?? NO_CONTACTS;
}
