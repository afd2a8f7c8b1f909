import { useTranslation } from 'react-i18next';

import { MAX_REMIND_DAYS_BEFORE } from '@/constants/limits';

/** Every allowed value of `remindDaysBefore`, with its label. */
export function useRemindDayOptions(): { value: number; label: string }[] {
  const { t } = useTranslation('tasks');
  return Array.from({ length: MAX_REMIND_DAYS_BEFORE + 1 }, (_, count) => ({
    value: count,
    label: count === 0 ? t('reminders.sameDay') : t('reminders.daysBefore', { count }),
  }));
}
