import { useFormatters } from '@/hooks/use-formatters';
import { useToday } from '@/hooks/use-now';
import { isWithinOneDay, type CalendarDate } from '@/utils/calendar-date';

/** Returns formatDueDate: "Yesterday", "Today", "Tomorrow", otherwise "Fri 15 Jan". */
export function useDueDateLabel(): (dueDate: CalendarDate) => string {
  const { formatRelativeDay, formatShortDate } = useFormatters();
  const today = useToday();
  return (dueDate) =>
    isWithinOneDay(dueDate, today) ? formatRelativeDay(dueDate, today) : formatShortDate(dueDate);
}
