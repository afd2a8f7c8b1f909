import { useTranslation } from 'react-i18next';

import type { FieldError } from '@/utils/meeting-form/validate';

/** Returns getMessage, which translates a validation error of the meeting form. */
export function useFieldErrorMessage(): (error: FieldError | null) => string | null {
  const { t } = useTranslation(['meetings', 'common']);
  return (error) => {
    switch (error?.code) {
      case undefined:
        return null;
      case 'required':
        return t('common:required');
      case 'tooLong':
        return t('common:tooLong', { limit: error.limit });
      case 'link':
        return t('errors.link');
      case 'range':
        return t('errors.range', { minimum: error.minimum, maximum: error.maximum });
      case 'tooManyPeople':
        return t('errors.tooManyPeople', { limit: error.limit });
      case 'invalidAddress':
        return t('participant.invalid', { text: error.text });
    }
  };
}
