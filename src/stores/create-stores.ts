import { createStore } from 'zustand';

import type { Services } from '@/services/types';

import { createPreferencesStore } from './preferences-store';

export interface SessionState {
  readonly status: 'restoring' | 'signedOut' | 'signedIn';
}

export type Stores = ReturnType<typeof createStores>;

/** Builds the state of one app instance. Nothing runs until `start` is called. */
export function createStores(services: Services) {
  const preferences = createPreferencesStore();
  const session = createStore<SessionState>(() => ({ status: 'restoring' }));

  /** Restores the stored state and starts syncing. Returns the function that stops it. */
  function start(): () => void {
    void Promise.resolve(preferences.persist.rehydrate()).then(() =>
      session.setState({ status: 'signedOut' }),
    );
    return () => undefined;
  }

  return { services, preferences, session, start };
}
