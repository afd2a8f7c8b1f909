import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { MAX_MEETING_MINUTES, MIN_MEETING_MINUTES } from '@/constants/limits';
import type { CalendarOccurrence } from '@/services/types';
import { DEFAULT_MEETING_MINUTES } from '@/utils/meetings/meeting-times';

const ALL_DAY_START_HOUR = 9;

export interface EventSchedule {
  /** An ISO 8601 instant in UTC. */
  readonly startsAt: string;
  readonly durationMin: number;
}

/** Android stores an all-day event at midnight UTC of its date, and iOS at local midnight. */
export function getLocalStart(
  { startDate, allDay }: { readonly startDate: string | Date; readonly allDay: boolean },
  platform: CalendarOccurrence['platform'],
): Date {
  const start = new Date(startDate);
  return allDay && platform === 'android'
    ? new Date(start.getUTCFullYear(), start.getUTCMonth(), start.getUTCDate())
    : start;
}

/** Returns a start and a valid duration. An all-day event becomes one hour from 09:00 local time. */
export function getEventSchedule(
  event: CalendarOccurrence['event'],
  platform: CalendarOccurrence['platform'],
): EventSchedule {
  const start = getLocalStart(event, platform);
  if (event.allDay) {
    const startsAt = setHours(startOfDay(start), ALL_DAY_START_HOUR).toISOString();
    return { startsAt, durationMin: DEFAULT_MEETING_MINUTES };
  }
  const minutes = differenceInMinutes(event.endDate, start, { roundingMethod: 'round' });
  const clampedMinutes = Math.min(Math.max(minutes, MIN_MEETING_MINUTES), MAX_MEETING_MINUTES);
  return {
    startsAt: start.toISOString(),
    durationMin: minutes > 0 ? clampedMinutes : DEFAULT_MEETING_MINUTES,
  };
}
