import { createApiClient } from '@/api/client';
import type { Services } from '@/services/types';

import { createConnectivityStore, observeDevice } from './connectivity-store';
import { createPreferencesStore } from './preferences-store';
import { createServerClock } from './server-clock';
import { createSessionActions, createSessionStore } from './session-store';
import { startSyncTriggers } from './sync-triggers';

export type Stores = ReturnType<typeof createStores>;

/** Builds the state of one app instance. Nothing runs until `start` is called. */
export function createStores(services: Services) {
  const preferences = createPreferencesStore();
  const connectivity = createConnectivityStore();
  const session = createSessionStore();
  const clock = createServerClock();
  const client = createApiClient({
    baseUrl: services.apiBaseUrl,
    adapter: services.apiAdapter,
    getToken: () => session.getState().token,
    onUnauthorized: (): void => sessionActions.expireSession(),
    onResponse: (serverTime) => {
      clock.setServerTime(serverTime);
      connectivity.setState({ serverError: null });
    },
    onNoResponse: (serverError) => connectivity.setState({ serverError }),
  });
  const sessionActions = createSessionActions(session, client, services.clearFileCache);

  /** Restores the stored state and starts syncing. Returns the function that stops it. */
  function start(): () => void {
    const stopTriggers = startSyncTriggers(session, connectivity, sessionActions.refreshUser);
    const stopObservingDevice = observeDevice(connectivity);
    void Promise.allSettled([preferences.persist.rehydrate(), clock.restore()]).then(
      sessionActions.restoreSession,
    );
    return () => {
      stopTriggers();
      stopObservingDevice();
      sessionActions.stopAccount();
    };
  }

  return { services, client, clock, preferences, connectivity, session, sessionActions, start };
}
