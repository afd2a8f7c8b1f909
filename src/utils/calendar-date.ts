import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A date without a time or a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type CalendarDate = string;

/** Returns the date on which `date` falls in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns the start of `calendarDate` in the device's time zone; `new Date(string)` would use UTC. */
export function toLocalDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function addCalendarDays(calendarDate: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalDate(calendarDate), dayCount));
}

/** Returns the number of days from `start` to `end`, negative when `end` is earlier. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Whether `calendarDate` is yesterday, today or tomorrow. */
export function isWithinOneDay(calendarDate: CalendarDate, today: CalendarDate): boolean {
  return Math.abs(countDaysBetween(today, calendarDate)) <= 1;
}
