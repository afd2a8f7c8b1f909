import type { Schemas } from '@/api/types';
import type { CalendarOccurrence } from '@/services/types';
import type { ParsedCalendarEvent } from '@/utils/parsers/calendar-event/parse-calendar-event';

export type CalendarEvent = ParsedCalendarEvent & Pick<CalendarOccurrence, 'id' | 'seriesId'>;

type ImportedMeeting = Schemas['ImportedMeeting'];

export function findImportedMeeting(
  importedMeetings: readonly ImportedMeeting[],
  occurrenceId: string,
): ImportedMeeting | undefined {
  return importedMeetings.find(({ calendarEventRef }) => calendarEventRef === occurrenceId);
}

/** Returns the last meeting imported from an earlier occurrence. `importedMeetings` is latest first. */
export function findPreviousInSeries(
  importedMeetings: readonly ImportedMeeting[],
  event: Pick<CalendarEvent, 'id' | 'seriesId' | 'startsAt'>,
): ImportedMeeting | undefined {
  if (!event.seriesId) return undefined;
  return importedMeetings.find(
    ({ calendarEventRef, calendarSeriesRef, startsAt }) =>
      calendarSeriesRef === event.seriesId &&
      calendarEventRef !== event.id &&
      startsAt !== null &&
      startsAt < event.startsAt,
  );
}
