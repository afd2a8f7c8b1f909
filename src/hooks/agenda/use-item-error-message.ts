import { useTranslation } from 'react-i18next';

import type { ItemInputError } from '@/utils/agenda/agenda-item-input';

export function useItemErrorMessage(error: ItemInputError | null): string | null {
  const { t } = useTranslation(['agenda', 'common']);
  if (!error) return null;
  if (error.reason === 'missing') return t('item.missingTitle');
  const { field, limit } = error;
  return field === 'minutes' ? t('item.invalidMinutes', { limit }) : t('common:tooLong', { limit });
}
