import { useStore } from 'zustand';

import type { SessionState } from '@/stores/create-stores';

import { useStores } from './use-stores';

export function useSession<Selection>(selector: (state: SessionState) => Selection): Selection {
  return useStore(useStores().session, selector);
}
