import { useStore } from 'zustand';

import { useStores } from '@/hooks/use-stores';
import { selectIsOnline, type ConnectivityState } from '@/stores/connectivity-store';

export function useConnectivity<Selection>(
  selector: (state: ConnectivityState) => Selection,
): Selection {
  return useStore(useStores().connectivity, selector);
}

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivity(selectIsOnline);
}
