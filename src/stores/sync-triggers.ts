import { prefetchMeetings } from '@/sync/prefetch-meetings';

import type { ConnectivityStore } from './connectivity-store';
import { getActiveAccount, type SessionStore } from './session-store';

const PROBE_INTERVAL_MS = 5_000;

/**
 * Synchronizes on sign-in, reconnect and return to the foreground, and probes a server that does
 * not answer. Returns the function that stops it.
 */
export function startSyncTriggers(
  session: SessionStore,
  connectivity: ConnectivityStore,
  refreshUser: () => Promise<void>,
): () => void {
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function synchronizeAccount(): void {
    const sync = getActiveAccount(session)?.sync;
    if (!sync) return;
    void sync.queue.flush();
    void sync.loader.refetchObserved();
    void prefetchMeetings(sync);
    void refreshUser();
  }

  // Recovery runs on a timer: synchronizing on every success would loop while one route fails.
  function scheduleProbe(): void {
    if (!isStopped) probeTimer ??= setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
  }

  async function probeServer(): Promise<void> {
    const { isNetworkConnected, isForeground } = connectivity.getState();
    const canProbe = isNetworkConnected && isForeground && getActiveAccount(session) !== null;
    if (canProbe) await refreshUser();
    probeTimer = undefined;
    if (!canProbe || isStopped) return;
    if (connectivity.getState().serverError) scheduleProbe();
    else synchronizeAccount();
  }

  const unsubscribeFromSession = session.subscribe(({ account }, previous) => {
    if (account?.sync !== previous.account?.sync) synchronizeAccount();
  });
  const unsubscribeFromConnectivity = connectivity.subscribe((state, previous) => {
    const hasReconnected = state.isNetworkConnected && !previous.isNetworkConnected;
    const hasEnteredForeground = state.isForeground && !previous.isForeground;
    if (hasReconnected || hasEnteredForeground) synchronizeAccount();
    if (state.serverError) scheduleProbe();
  });

  return () => {
    isStopped = true;
    clearTimeout(probeTimer);
    unsubscribeFromSession();
    unsubscribeFromConnectivity();
  };
}
