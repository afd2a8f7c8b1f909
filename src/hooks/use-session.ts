import { useStore } from 'zustand';

import type { Schemas } from '@/api/types';
import type { Stores } from '@/stores/create-stores';
import type { Account, SessionState } from '@/stores/session-store';
import type { Sync } from '@/sync/create-sync';

import { useStores } from './use-stores';

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useStores().session, selector);
}

/** `signIn`, `signOut`, `eraseSession`, `setUser` and `refreshUser`. */
export function useSessionActions(): Stores['sessionActions'] {
  return useStores().sessionActions;
}

export function useAccount<Selection>(selector: (account: Account) => Selection): Selection {
  return useSession(({ account }) => {
    if (!account) throw new Error('useAccount requires a signed-in user');
    return selector(account);
  });
}

/** Available offline. It is refreshed at start-up, on reconnect and on return to the foreground. */
export function useCurrentUser(): Schemas['User'] {
  return useAccount((account) => account.user);
}

export function useSync(): Sync {
  return useAccount((account) => account.sync);
}
