import { useTranslation } from 'react-i18next';

import { countCharacters } from '@/utils/text';

/** Returns validateLength, which gives the message for trimmed text above `limit`, or null. */
export function useLengthValidator(limit: number): (text: string) => string | null {
  const { t } = useTranslation();
  return (text) => (countCharacters(text.trim()) > limit ? t('tooLong', { limit }) : null);
}

export function useLengthError(text: string, limit: number): string | null {
  return useLengthValidator(limit)(text);
}
