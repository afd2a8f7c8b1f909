import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { setHours } from 'date-fns/setHours';

import { MAX_MEETING_MINUTES, MIN_MEETING_MINUTES } from '@/constants/limits';
import type { CalendarOccurrence } from '@/services/types';
import { toCalendarDate, toLocalDate } from '@/utils/calendar-date';
import { DEFAULT_MEETING_MINUTES } from '@/utils/meetings/meeting-times';

const ALL_DAY_START_HOUR = 9;

export interface EventSchedule {
  /** An ISO 8601 instant in UTC. */
  readonly startsAt: string;
  readonly durationMin: number;
}

/** Returns a start and a valid duration. An all-day event becomes one hour from 09:00 local time. */
export function getEventSchedule(
  event: CalendarOccurrence['event'],
  platform: CalendarOccurrence['platform'],
): EventSchedule {
  const start = new Date(event.startDate);
  if (event.allDay) {
    // Android stores an all-day event at midnight UTC, and iOS at local midnight.
    const date = platform === 'android' ? start.toISOString().slice(0, 10) : toCalendarDate(start);
    const startsAt = setHours(toLocalDate(date), ALL_DAY_START_HOUR).toISOString();
    return { startsAt, durationMin: DEFAULT_MEETING_MINUTES };
  }
  const minutes = differenceInMinutes(event.endDate, start, { roundingMethod: 'round' });
  const clampedMinutes = Math.min(Math.max(minutes, MIN_MEETING_MINUTES), MAX_MEETING_MINUTES);
  return {
    startsAt: start.toISOString(),
    durationMin: minutes > 0 ? clampedMinutes : DEFAULT_MEETING_MINUTES,
  };
}
