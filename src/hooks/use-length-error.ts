import { useTranslation } from 'react-i18next';

/** Returns the message for a text longer than `limit` code points, which the server counts. */
export function useLengthError(text: string, limit: number): string | null {
  const { t } = useTranslation();
  return [...text.trim()].length > limit ? t('tooLong', { limit }) : null;
}
