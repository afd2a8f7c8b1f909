import { useStore } from 'zustand';

import type { PreferencesState } from '@/stores/preferences-store';

import { useStores } from './use-stores';

export function usePreferences<Selection>(
  selector: (state: PreferencesState) => Selection,
): Selection {
  return useStore(useStores().preferences, selector);
}
