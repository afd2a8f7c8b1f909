import { addDays, addMinutes, set } from 'date-fns';

import type { CalendarAttendee, CalendarOccurrence } from '@/services/types';

interface SampleEvent {
  readonly id: string;
  readonly title: string;
  /** Days from today. More than one makes the event recurring. */
  readonly dayOffsets: readonly number[];
  /** `null` for an all-day event. */
  readonly time: { hours: number; minutes: number; durationMin: number } | null;
  readonly location: string | null;
  readonly notes: string | null;
  readonly attendees: readonly CalendarAttendee[];
}

const MINUTES_PER_DAY = 24 * 60;
const TEAMS_DIVIDER = '_'.repeat(80);
const GOOGLE_DIVIDER = `-::~:~::${'~:'.repeat(36)}:~:~::-`;

function buildAttendee(name: string, localPart: string): CalendarAttendee {
  return { name, email: `${localPart}@riverside.example`, type: 'required', status: 'accepted' };
}

const CURRENT_USER = { ...buildAttendee('Ada Okafor', 'ada'), isCurrentUser: true };
const BO = buildAttendee('Bo Lind', 'bo');
const CHEN = buildAttendee('Chen Wei', 'chen');
const OLENA = buildAttendee('Olena Koval', 'olena');
const ROOM = { ...buildAttendee('Birch Room', 'birch.room'), type: 'resource' };

const SAMPLE_EVENTS: readonly SampleEvent[] = [
  {
    id: 'finance-review',
    title: 'Finance review',
    dayOffsets: [1],
    time: { hours: 14, minutes: 0, durationMin: 60 },
    location: 'Birch Room; Microsoft Teams Meeting',
    notes: [
      'Please read the draft budget beforehand.',
      '',
      'Agenda:',
      '1. Year-end accounts (20 min)',
      '2. Roof repair quotes (25 min)',
      '3. Membership fees (15 min)',
      '',
      TEAMS_DIVIDER,
      'Microsoft Teams Need help?<https://aka.ms/JoinTeamsMeeting?omkt=en-US>',
      'Join the meeting now<https://teams.microsoft.com/l/meetup-join/19%3ameeting_EXAMPLE%40thread.v2/0>',
      'Meeting ID: 200 000 000 001',
      'Passcode: Ex4mP1',
      TEAMS_DIVIDER,
    ].join('\r\n'),
    attendees: [CURRENT_USER, BO, CHEN, ROOM],
  },
  {
    id: 'volunteer-check-in',
    title: 'Volunteer check-in',
    dayOffsets: [2, 9, 16, 23],
    time: { hours: 9, minutes: 30, durationMin: 30 },
    location: null,
    notes: [
      'Agenda:',
      '- Rota for the week',
      '- New volunteers',
      '',
      GOOGLE_DIVIDER,
      'Join with Google Meet: https://meet.google.com/aaa-bbbb-ccc',
      '',
      'Please do not edit this section.',
      GOOGLE_DIVIDER,
    ].join('\n'),
    attendees: [CURRENT_USER, OLENA],
  },
  {
    id: 'grant-call',
    title: 'Grant application call',
    dayOffsets: [2],
    time: { hours: 16, minutes: 0, durationMin: 45 },
    location: 'https://us02web.zoom.us/j/80000000001?pwd=EXAMPLE',
    notes: [
      'We need the match funding figure before the deadline.',
      '',
      'Chen Wei is inviting you to a scheduled Zoom meeting.',
      '',
      'Join Zoom Meeting',
      'https://us02web.zoom.us/j/80000000001?pwd=EXAMPLE',
      '',
      'Meeting ID: 800 0000 0001',
      'Passcode: 000001',
    ].join('\n'),
    attendees: [CURRENT_USER, CHEN],
  },
  {
    id: 'planning-day',
    title: 'Trustees’ planning day',
    dayOffsets: [12],
    time: null,
    location: 'The Boathouse, Mill Lane',
    notes: null,
    attendees: [CURRENT_USER, BO, CHEN, OLENA],
  },
];

/** Returns the sample events in Android's format, ordered by start. */
export function buildSampleOccurrences(today: Date): CalendarOccurrence[] {
  return SAMPLE_EVENTS.flatMap((sample) =>
    sample.dayOffsets.map((dayOffset) => buildOccurrence(sample, addDays(today, dayOffset))),
  ).sort((first, second) => first.event.startDate.localeCompare(second.event.startDate));
}

function buildOccurrence(sample: SampleEvent, day: Date): CalendarOccurrence {
  const { id, title, time, location, notes, attendees } = sample;
  const start = time
    ? set(day, { hours: time.hours, minutes: time.minutes, seconds: 0, milliseconds: 0 })
    : new Date(Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()));
  const startDate = start.toISOString();
  const endDate = addMinutes(start, time?.durationMin ?? MINUTES_PER_DAY).toISOString();
  return {
    id: `${id}@${startDate}`,
    seriesId: sample.dayOffsets.length > 1 ? id : null,
    platform: 'android',
    event: { title, startDate, endDate, allDay: !time, location, notes },
    attendees,
  };
}
