import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/config/i18n';

export interface Preferences {
  readonly appearance: 'system' | 'light' | 'dark';
  readonly textSize: 'small' | 'default' | 'large' | 'largest';
  readonly language: 'system' | Language;
}

export interface PreferencesState extends Preferences {
  readonly updatePreferences: (changes: Partial<Preferences>) => void;
}

/** Preferences belong to the device, so they survive sign-out. */
export function createPreferencesStore() {
  return createStore<PreferencesState>()(
    persist(
      (set) => ({
        appearance: 'system',
        textSize: 'default',
        language: 'system',
        // `set` returns the storage write. After a failure the change stays in memory only.
        updatePreferences: (changes) => void Promise.resolve(set(changes)).catch(() => undefined),
      }),
      { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
    ),
  );
}
