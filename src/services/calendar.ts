import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
// The package root's *Async functions throw, and its object API is a stub in Expo Go.
import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

import { getLocalStart } from '@/utils/parsers/calendar-event/event-schedule';
import { truncateText } from '@/utils/truncate-text';

import type { CalendarAttendee, CalendarOccurrence, CalendarService } from './types';

const PLATFORM = Platform.OS === 'android' ? 'android' : 'ios';
const UPCOMING_DAY_COUNT = 30;
const MAX_ID_TITLE_LENGTH = 100;

export const calendar: CalendarService = {
  async requestPermission() {
    const { granted } = await Calendar.requestCalendarPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async listUpcomingEvents() {
    // Without an entity type, iOS also requires the Reminders permission.
    const allCalendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
    const calendars = allCalendars.filter(({ type }) => type !== Calendar.CalendarType.BIRTHDAYS);
    if (calendars.length === 0) return [];

    const accountNames = new Map(calendars.map(({ id, source }) => [id, source.name]));
    const events = await fetchUpcomingEvents(calendars.map(({ id }) => id));
    return Promise.all(
      events.map(async (event) =>
        toOccurrence(event, await fetchAttendees(event, accountNames.get(event.calendarId))),
      ),
    );
  },

  openSettings: () => Linking.openSettings(),
};

async function fetchUpcomingEvents(calendarIds: string[]): Promise<Calendar.Event[]> {
  const rangeStart = startOfDay(new Date());
  const rangeEnd = addDays(rangeStart, UPCOMING_DAY_COUNT + 1);
  // Android returns only events that lie entirely inside the queried range, and its all-day events
  // are offset from the local day, so the query has a margin of one day on each side.
  const events = await Calendar.getEventsAsync(
    calendarIds,
    addDays(rangeStart, -1),
    addDays(rangeEnd, 1),
  );
  return events
    .filter((event) => event.status !== Calendar.EventStatus.CANCELED)
    .map((event) => ({ event, start: getLocalStart(event, PLATFORM) }))
    .filter(({ start }) => start >= rangeStart && start < rangeEnd)
    .sort((first, second) => first.start.getTime() - second.start.getTime())
    .map(({ event }) => event);
}

async function fetchAttendees(
  event: Calendar.Event,
  accountName: string | undefined,
): Promise<CalendarAttendee[]> {
  const attendees = await Calendar.getAttendeesForEventAsync(event.id, {
    instanceStartDate: event.startDate,
  });
  if (PLATFORM === 'android') {
    // Android has no isCurrentUser field. A synced calendar's account name is the user's address.
    return attendees.map((attendee) => ({
      ...attendee,
      isCurrentUser: !!accountName && attendee.email?.toLowerCase() === accountName.toLowerCase(),
    }));
  }
  // iOS does not always repeat the organizer among the attendees.
  const { organizer } = event;
  const isOrganizerMissing = organizer && !attendees.some(({ url }) => url === organizer.url);
  return isOrganizerMissing ? [organizer, ...attendees] : attendees;
}

function toOccurrence(event: Calendar.Event, attendees: CalendarAttendee[]): CalendarOccurrence {
  const startDate = new Date(event.startDate).toISOString();
  const seriesId = getSeriesId(event);
  return {
    // All occurrences of a recurring event have the same event.id.
    id: `${qualifyId(event.id, event)}@${startDate}`,
    seriesId: seriesId && qualifyId(seriesId, event),
    platform: PLATFORM,
    event: {
      // The native modules omit or null these text fields, although the types declare strings.
      title: event.title ?? '',
      location: event.location ?? null,
      notes: event.notes ?? null,
      url: event.url ?? null,
      startDate,
      endDate: new Date(event.endDate || startDate).toISOString(),
      allDay: event.allDay,
    },
    attendees,
  };
}

/**
 * The server stores these ids per account. An iOS id is a UUID, but an Android id is a row number
 * that another phone uses for an unrelated event, so the title has to match as well.
 */
function qualifyId(id: string, { title }: Calendar.Event): string {
  return PLATFORM === 'android' ? `${id}:${truncateText(title ?? '', MAX_ID_TITLE_LENGTH)}` : id;
}

/** An individually edited occurrence has `originalId` on Android and `isDetached` on iOS. */
function getSeriesId(event: Calendar.Event): string | null {
  if (event.originalId) return event.originalId;
  return event.recurrenceRule || event.isDetached ? event.id : null;
}
