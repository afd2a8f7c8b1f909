import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let networkState = { isConnected: true } as NetInfoState;

beforeEach(() => {
  networkState = { isConnected: true } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export function setNetworkConnected(isConnected: boolean) {
  networkState = { isConnected } as NetInfoState;
  networkListeners.forEach((listener) => listener(networkState));
}

export function setAppState(status: AppStateStatus) {
  appStateListeners.forEach((listener) => listener(status));
}
