import { useTranslation } from 'react-i18next';

import type { CalendarDate } from '@/utils/calendar-date';
import { listDueDatePresets } from '@/utils/due-date-presets';

import { useToday } from './use-now';

export function useDueDatePresets(): { date: CalendarDate; label: string }[] {
  const { t } = useTranslation(['tasks', 'common']);
  return listDueDatePresets(useToday()).map(({ name, date }) => ({
    date,
    label: name === 'tomorrow' ? t('common:tomorrow') : t(`due.${name}`),
  }));
}
