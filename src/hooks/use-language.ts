import { useLocales } from 'expo-localization';

import { resolveLanguage, type Language } from '@/config/i18n';

import { usePreferences } from './use-preferences';

/** The language in use, with the 'system' preference resolved. */
export function useLanguage(): Language {
  const preference = usePreferences((preferences) => preferences.language);
  const deviceLanguageCodes = useLocales().map((locale) => locale.languageCode);
  return resolveLanguage(preference, deviceLanguageCodes);
}
