import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSegment } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { DayNumber } from '@/components/ui/DayNumber';
import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { isWithinOneDay, type CalendarDate } from '@/utils/calendar-date';
import type { DayRow } from '@/utils/meetings/day-rows';

interface DayCardRowProps extends Omit<DayRow<unknown>, 'item'> {
  readonly children: ReactNode;
}

/** One row of a day's card. The first row carries the date header. */
export function DayCardRow({ day, isFirst, isLast, children }: DayCardRowProps) {
  const { t } = useTranslation('meetings');
  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      {isFirst && (day ? <DayHeader day={day} /> : <CardHeader title={t('noDate')} />)}
      {children}
    </CardSegment>
  );
}

function DayHeader({ day }: { readonly day: CalendarDate }) {
  const { formatRelativeDay, formatWeekday } = useFormatters();
  const today = useToday();
  const weekday = formatWeekday(day);
  const relativeDay = formatRelativeDay(day, today);
  const [title, subtitle] = isWithinOneDay(day, today)
    ? [relativeDay, weekday]
    : [weekday, relativeDay];
  return <CardHeader title={title} subtitle={subtitle} trailing={<DayNumber date={day} />} />;
}
