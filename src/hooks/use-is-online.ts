import { useStore } from 'zustand';

import { selectIsOnline } from '@/stores/connectivity-store';

import { useStores } from './use-stores';

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useStore(useStores().connectivity, selectIsOnline);
}
