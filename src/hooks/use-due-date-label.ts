import { type CalendarDate, countDaysBetween } from '@/utils/calendar-date';

import { useFormatters } from './use-formatters';
import { useToday } from './use-now';

/** Returns formatDueDate: "Yesterday", "Today", "Tomorrow", otherwise "Fri 15 Jan". */
export function useDueDateLabel(): (dueDate: CalendarDate) => string {
  const { formatRelativeDay, formatShortDate } = useFormatters();
  const today = useToday();
  return (dueDate) =>
    Math.abs(countDaysBetween(today, dueDate)) <= 1
      ? formatRelativeDay(dueDate, today)
      : formatShortDate(dueDate);
}
