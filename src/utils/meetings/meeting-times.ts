import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { setDate } from 'date-fns/setDate';
import { daysInWeek, millisecondsInMinute } from 'date-fns/constants';

import type { Schemas } from '@/api/types';

export const DEFAULT_MEETING_MINUTES = 60;
const NOTES_LEAD_MINUTES = 30;
const NOTES_OVERRUN_MINUTES = 15;

export interface FollowUpDate {
  readonly interval: 'oneWeek' | 'twoWeeks' | 'oneMonth';
  readonly startsAt: string;
}

/** Returns the minutes until the start, 0 while the meeting runs, and null when it is not imminent. */
export function getMinutesUntilNotes(
  {
    status,
    startsAt,
    durationMin,
  }: Pick<Schemas['Meeting'], 'status' | 'startsAt' | 'durationMin'>,
  now: Date,
): number | null {
  if (status !== 'scheduled' || !startsAt) return null;
  const minutes = Math.ceil((Date.parse(startsAt) - now.getTime()) / millisecondsInMinute);
  const isOver = -minutes >= durationMin + NOTES_OVERRUN_MINUTES;
  return minutes > NOTES_LEAD_MINUTES || isOver ? null : Math.max(minutes, 0);
}

/** The next half hour, which is near enough to `now` for the list to offer "Take notes". */
export function getDefaultStart(now: Date): string {
  const options = { nearestTo: 30, roundingMethod: 'ceil' } as const;
  return roundToNearestMinutes(now, options).toISOString();
}

/** Each date keeps the weekday and the local time of `previousStart`. */
export function listFollowUpDates(previousStart: string): FollowUpDate[] {
  const start = new Date(previousStart);
  return [
    { interval: 'oneWeek', startsAt: addWeeks(start, 1).toISOString() },
    { interval: 'twoWeeks', startsAt: addWeeks(start, 2).toISOString() },
    { interval: 'oneMonth', startsAt: addMonthKeepingWeekday(start).toISOString() },
  ];
}

/** Returns the future follow-up date that is closest to the chain's last interval, if there is one. */
export function suggestFollowUpStart(
  { startsAt, previousMeeting }: Pick<Schemas['Meeting'], 'startsAt' | 'previousMeeting'>,
  now: Date,
): string | undefined {
  if (!startsAt) return undefined;
  const lastIntervalMs = Date.parse(startsAt) - Date.parse(previousMeeting?.startsAt ?? startsAt);
  const expectedTime = Date.parse(startsAt) + lastIntervalMs;
  const getDeviation = (start: string) => Math.abs(Date.parse(start) - expectedTime);
  return listFollowUpDates(startsAt)
    .map((date) => date.startsAt)
    .filter((start) => new Date(start) > now)
    .sort((first, second) => getDeviation(first) - getDeviation(second))[0];
}

/** The second Monday becomes next month's second Monday; a fifth becomes the last. */
function addMonthKeepingWeekday(date: Date): Date {
  const monthStart = addMonths(setDate(date, 1), 1);
  const weekdayOffset = (date.getDay() - monthStart.getDay() + daysInWeek) % daysInWeek;
  const weekIndex = Math.floor((date.getDate() - 1) / daysInWeek);
  const result = addDays(monthStart, weekdayOffset + weekIndex * daysInWeek);
  const dayInMonth = result.getMonth() === monthStart.getMonth() ? result : addWeeks(result, -1);
  // Built from `date`, since the intermediate days can fall in a daylight saving gap.
  return addDays(date, differenceInCalendarDays(dayInMonth, date));
}
