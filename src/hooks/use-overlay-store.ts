import { createContext, useContext } from 'react';

import type { OverlayStore } from '@/stores/overlay-store';

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('useOverlayStore requires an OverlayProvider');
  return store;
}
