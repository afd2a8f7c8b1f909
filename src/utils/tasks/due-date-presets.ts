import { nextFriday } from 'date-fns/nextFriday';

import {
  addCalendarDays,
  type CalendarDate,
  toCalendarDate,
  toLocalDate,
} from '@/utils/calendar-date';

export interface DueDatePreset {
  readonly name: 'tomorrow' | 'friday' | 'nextWeek';
  readonly date: CalendarDate;
}

/** Returns distinct dates in order. Friday is omitted when it equals one of the other two. */
export function listDueDatePresets(today: CalendarDate): DueDatePreset[] {
  const tomorrow: DueDatePreset = { name: 'tomorrow', date: addCalendarDays(today, 1) };
  const nextWeek: DueDatePreset = { name: 'nextWeek', date: addCalendarDays(today, 7) };
  const friday = toCalendarDate(nextFriday(toLocalDate(today)));
  if (friday === tomorrow.date || friday === nextWeek.date) return [tomorrow, nextWeek];
  return [tomorrow, { name: 'friday', date: friday }, nextWeek];
}
