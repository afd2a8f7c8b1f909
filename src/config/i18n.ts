// Hermes has no Intl.PluralRules, which i18next requires.
import { createInstance, type i18n } from 'i18next';
import 'intl-pluralrules';

import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { fr } from '@/locales/fr';
import { it } from '@/locales/it';

export const resources = { en, es, fr, it };

export const LANGUAGES = ['en', 'es', 'fr', 'it'] as const;

export type Language = (typeof LANGUAGES)[number];

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return languageCode !== null && languageCode in resources;
}

/** Returns preference, or for 'system' the first supported device language, or English. */
export function resolveLanguage(
  preference: Language | 'system',
  deviceLanguageCodes: readonly (string | null)[],
): Language {
  return preference === 'system' ? (deviceLanguageCodes.find(isLanguage) ?? 'en') : preference;
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
