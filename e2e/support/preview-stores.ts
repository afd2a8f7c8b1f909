import type { Page } from '@playwright/test';

import type { Stores } from '@/stores/create-stores';
import type { Preferences } from '@/stores/preferences-store';

declare global {
  interface Window {
    /** Set by the development entry point, in the browser only. */
    minutebookStores: Stores;
  }
}

/** Applies `changes` to the running app and returns the preferences that it had before. */
export function updatePreferences(page: Page, changes: Partial<Preferences>): Promise<Preferences> {
  return page.evaluate((preferences) => {
    const state = window.minutebookStores.preferences.getState();
    state.updatePreferences(preferences);
    return { appearance: state.appearance, language: state.language, textSize: state.textSize };
  }, changes);
}
