import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import englishErrors from '@/locales/en/errors.json';

function isTranslatedCode(code: string): code is keyof typeof englishErrors {
  return code in englishErrors;
}

/** Returns getErrorMessage, which maps any thrown value to text in the user's language. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) =>
      error instanceof ApiError && isTranslatedCode(error.code) ? t(error.code) : t('unknown'),
    [t],
  );
}
