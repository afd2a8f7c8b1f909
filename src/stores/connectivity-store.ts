import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

export interface ConnectivityState {
  readonly isNetworkConnected: boolean;
  readonly isForeground: boolean;
  /** Why the last request got no response; null when it got one. */
  readonly serverError: 'timeout' | 'unreachable' | null;
}

export type ConnectivityStore = ReturnType<typeof createConnectivityStore>;

export function selectIsOnline(state: ConnectivityState): boolean {
  return state.isNetworkConnected && state.serverError === null;
}

export function createConnectivityStore() {
  return createStore<ConnectivityState>(() => ({
    isNetworkConnected: true,
    isForeground: AppState.currentState !== 'background',
    serverError: null,
  }));
}

/** Copies the device's state into `store` until the result is called. */
export function observeDevice(store: ConnectivityStore): () => void {
  // NetInfo's reachability check calls a third party; request results replace it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isNetworkConnected: isConnected !== false }),
  );
  const appStateListener = AppState.addEventListener('change', (status) =>
    store.setState({ isForeground: status !== 'background' }),
  );
  return () => {
    removeNetworkListener();
    appStateListener.remove();
  };
}
