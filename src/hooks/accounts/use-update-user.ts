import { updateCurrentUser } from '@/api/accounts';
import type { Schemas } from '@/api/types';
import { useApiClient } from '@/hooks/use-api-client';
import { useSessionActions } from '@/hooks/use-session';

/** Returns updateUser, which saves changes to the current user. It needs a connection. */
export function useUpdateUser(): (changes: Schemas['UserUpdate']) => Promise<void> {
  const client = useApiClient();
  const { setUser } = useSessionActions();
  return async (changes) => setUser(await updateCurrentUser(client, changes));
}
