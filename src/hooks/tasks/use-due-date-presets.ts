import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/use-now';
import type { CalendarDate } from '@/utils/calendar-date';
import { listDueDatePresets } from '@/utils/tasks/due-date-presets';

export function useDueDatePresets(): { date: CalendarDate; label: string }[] {
  const { t } = useTranslation(['tasks', 'common']);
  return listDueDatePresets(useToday()).map(({ name, date }) => ({
    date,
    label: name === 'tomorrow' ? t('common:tomorrow') : t(`due.${name}`),
  }));
}
