import { getOrganizationResource } from '@/api/organizations';
import { getTaskFilterOptionsResource } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { useContacts } from '@/hooks/meetings/use-contacts';
import { useResource } from '@/hooks/sync/use-resource';
import { useCurrentUser } from '@/hooks/use-session';
import { listDistinctOwners, type OwnerCandidate } from '@/utils/tasks/task-owners';

/** The user, `people`, contacts, task owners and teammates, in that order; none unless `isNeeded`. */
export function useKnownOwners(
  people: readonly OwnerCandidate[],
  isNeeded: boolean,
): Schemas['Person'][] {
  const user = useCurrentUser();
  const contacts = useContacts();
  const options = useResource(isNeeded ? getTaskFilterOptionsResource() : null).data;
  const team = useResource(isNeeded ? getOrganizationResource(user.organization.id) : null).data;
  if (!isNeeded) return [];
  return listDistinctOwners([
    user,
    ...people,
    ...contacts,
    ...(options?.owners ?? []),
    ...(team?.members ?? []),
  ]);
}
