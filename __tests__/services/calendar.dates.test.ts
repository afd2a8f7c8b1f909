import * as Calendar from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';

import { calendar } from '@/services/calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  requestCalendarPermissionsAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  getAttendeesForEventAsync: jest.fn(),
}));

const nativeCalendar = jest.mocked(Calendar);
const ID_SUFFIX = Platform.select({ ios: '', android: ':Board' });
const WORK_CALENDAR = { id: 'work', source: { name: 'ada@test.example' } };

function buildEvent(dayOfMarch, overrides = {}) {
  return {
    id: 'event',
    calendarId: 'work',
    title: 'Board',
    allDay: false,
    startDate: new Date(2027, 2, dayOfMarch, 9).toISOString(),
    endDate: new Date(2027, 2, dayOfMarch, 10).toISOString(),
    ...overrides,
  };
}

function buildAllDayEvent(dayOfMarch) {
  const getMidnight = Platform.select({
    ios: (day) => new Date(2027, 2, day),
    android: (day) => new Date(Date.UTC(2027, 2, day)),
  });
  return buildEvent(dayOfMarch, {
    title: `All day ${dayOfMarch}`,
    allDay: true,
    startDate: getMidnight(dayOfMarch).toISOString(),
    endDate: getMidnight(dayOfMarch + 1).toISOString(),
  });
}

/** Applies each platform's range rule: overlap on iOS, containment on Android. */
function storeEvents(events) {
  const isInRange = Platform.select({
    ios: (event, start, end) => new Date(event.endDate) > start && new Date(event.startDate) < end,
    android: (event, start, end) =>
      new Date(event.startDate) >= start && new Date(event.endDate) <= end,
  });
  nativeCalendar.getEventsAsync.mockImplementation(async (_calendarIds, start, end) =>
    events.filter((event) => isInRange(event, start, end)),
  );
}

async function listTitles() {
  return (await calendar.listUpcomingEvents()).map(({ event }) => event.title);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 10, 15) });
  nativeCalendar.getCalendarsAsync.mockResolvedValue([WORK_CALENDAR]);
  nativeCalendar.getAttendeesForEventAsync.mockResolvedValue([]);
  storeEvents([]);
});

afterEach(() => jest.useRealTimers());

it.each([
  [true, 'granted'],
  [false, 'denied'],
])('reports granted=%s as %s', async (granted, expected) => {
  nativeCalendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted });

  expect(await calendar.requestPermission()).toBe(expected);
});

it('opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await calendar.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('requests event calendars only, which needs no Reminders permission', async () => {
  await calendar.listUpcomingEvents();

  expect(nativeCalendar.getCalendarsAsync).toHaveBeenCalledWith('event');
});

it('queries no events when the device has only a birthday calendar', async () => {
  nativeCalendar.getCalendarsAsync.mockResolvedValue([{ ...WORK_CALENDAR, type: 'birthdays' }]);

  await calendar.listUpcomingEvents();

  expect(nativeCalendar.getEventsAsync).not.toHaveBeenCalled();
});

it('lists all-day events from today through the 30th day in any time zone', async () => {
  storeEvents([9, 10, 40, 41].map(buildAllDayEvent));

  expect(await listTitles()).toEqual(['All day 10', 'All day 40']);
});

it('orders events by local start, with an all-day event first in its day', async () => {
  storeEvents([
    buildEvent(12, { title: 'Later' }),
    buildAllDayEvent(12),
    buildEvent(10, { title: 'Earlier today' }),
  ]);

  expect(await listTitles()).toEqual(['Earlier today', 'All day 12', 'Later']);
});

it('omits cancelled events', async () => {
  storeEvents([buildEvent(11, { status: 'canceled' })]);

  expect(await listTitles()).toEqual([]);
});

it('gives each occurrence of a recurring event its own id', async () => {
  storeEvents([11, 18, 25].map((day) => buildEvent(day, { recurrenceRule: {} })));

  const occurrences = await calendar.listUpcomingEvents();

  expect(new Set(occurrences.map(({ id }) => id)).size).toBe(3);
});

it('distinguishes unrelated events from two phones', async () => {
  const [firstId, secondId] = Platform.select({ ios: ['A1-B2', 'C3-D4'], android: ['7', '7'] });
  storeEvents([
    buildEvent(11, { id: firstId, title: 'Board', recurrenceRule: {} }),
    buildEvent(11, { id: secondId, title: 'Choir', recurrenceRule: {} }),
  ]);

  const [board, choir] = await calendar.listUpcomingEvents();

  expect(board.id).not.toBe(choir.id);
  expect(board.seriesId).not.toBe(choir.seriesId);
});

it.each([
  [{ recurrenceRule: null }, null],
  [{ recurrenceRule: { frequency: 'weekly' } }, `event${ID_SUFFIX}`],
  [{ isDetached: true }, `event${ID_SUFFIX}`],
  [{ originalId: 'series' }, `series${ID_SUFFIX}`],
])('derives the series from %j as %p', async (recurrenceFields, expected) => {
  storeEvents([buildEvent(11, recurrenceFields)]);

  expect(await calendar.listUpcomingEvents()).toMatchObject([{ seriesId: expected }]);
});

it('fills in the text fields that the native module omits', async () => {
  storeEvents([buildEvent(11, { title: undefined })]);

  expect(await calendar.listUpcomingEvents()).toMatchObject([
    { platform: Platform.OS, event: { title: '', location: null, notes: null } },
  ]);
});

it('lists the organizer once and marks the current user', async () => {
  const organizer = { name: 'Bo', url: 'mailto:bo@test.example', isCurrentUser: false };
  const { eventFields, attendees } = Platform.select({
    ios: {
      eventFields: { organizer },
      attendees: [{ name: 'Ada', url: 'mailto:ada@test.example', isCurrentUser: true }],
    },
    android: {
      eventFields: { organizerEmail: 'bo@test.example' },
      attendees: [
        { name: 'Bo', email: 'bo@test.example', role: 'organizer' },
        { name: 'Ada', email: 'Ada@Test.example', role: 'attendee' },
      ],
    },
  });
  storeEvents([buildEvent(11, eventFields)]);
  nativeCalendar.getAttendeesForEventAsync.mockResolvedValue(attendees);

  const [occurrence] = await calendar.listUpcomingEvents();

  expect(occurrence.attendees).toMatchObject([
    { name: 'Bo', isCurrentUser: false },
    { name: 'Ada', isCurrentUser: true },
  ]);
});
