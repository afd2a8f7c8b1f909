import { screen } from '@testing-library/react-native';

import type { CalendarOccurrence } from '@/services/types';
import { getButton } from '@tests/support/controls';
import { buildMeeting } from '@tests/support/factories';
import { renderMeetingForm } from '@tests/support/meeting-form';
import { runAndSettle } from '@tests/support/render-app';

const WEEKLY_STARTS = [
  '2030-03-03T18:00:00.000Z',
  '2030-03-10T18:00:00.000Z',
  '2030-03-17T18:00:00.000Z',
];

function buildOccurrence(
  startDate: string,
  event: Partial<CalendarOccurrence['event']> = {},
): CalendarOccurrence {
  const endDate = new Date(Date.parse(startDate) + 45 * 60_000).toISOString();
  return {
    id: `7@${startDate}`,
    seriesId: '7',
    platform: 'android',
    event: {
      title: 'Team sync',
      startDate,
      endDate,
      allDay: false,
      location: null,
      notes: null,
      ...event,
    },
    attendees: [{ name: 'Priya Nair', email: 'priya@test.example' }],
  };
}

function buildImport(startsAt: string) {
  const meeting = buildMeeting({ startsAt });
  const { id, title } = meeting;
  const importedMeeting = {
    id,
    title,
    startsAt,
    calendarEventRef: `7@${startsAt}`,
    calendarSeriesRef: '7',
  };
  return { meetings: [meeting], importedMeetings: [importedMeeting] };
}

async function openCalendar(
  occurrences: CalendarOccurrence[],
  options?: Parameters<typeof renderMeetingForm>[0],
) {
  const app = await renderMeetingForm(options);
  app.services.calendar.listUpcomingEvents.mockResolvedValue(occurrences);
  await app.user.press(getButton('Import from calendar'));
  return {
    ...app,
    async selectEvent(index: number) {
      await app.user.press((await screen.findAllByRole('button', { name: /Team sync/ }))[index]);
      await runAndSettle();
    },
  };
}

async function denyCalendar() {
  const app = await renderMeetingForm();
  app.services.calendar.requestPermission.mockResolvedValue('denied');
  await app.user.press(getButton('Import from calendar'));
  return app;
}

it('acceptance check 11: explains a denied permission and leaves the form usable', async () => {
  const { user, save, getCreateBodies } = await denyCalendar();

  expect(await screen.findByText(/isn’t allowed to read your calendar/)).toBeOnTheScreen();
  await user.paste(screen.getByLabelText('Title'), 'AGM');
  await save();

  expect(getCreateBodies()).toMatchObject([{ title: 'AGM' }]);
});

it('opens the system settings after a denied permission', async () => {
  const { user, services } = await denyCalendar();

  await user.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(services.calendar.openSettings).toHaveBeenCalled();
});

it('imports the details, participants and agenda items of an event', async () => {
  const notes = 'Agenda:\n1. Numbers (10 min)\n2. Hiring';
  const occurrence = buildOccurrence(WEEKLY_STARTS[0], { location: 'Room 2', notes });
  const { selectEvent, save, getCreateBodies } = await openCalendar([occurrence]);

  await selectEvent(0);
  await save();

  expect(getCreateBodies()).toMatchObject([
    {
      title: 'Team sync',
      durationMin: 45,
      location: 'Room 2',
      participants: [{ email: 'priya@test.example', name: 'Priya Nair' }],
      agendaItems: [{ title: 'Numbers', minutes: 10 }, { title: 'Hiring' }],
      calendarEventRef: occurrence.id,
    },
  ]);
});

it('imports the start of the third occurrence of a series', async () => {
  const { selectEvent, save, getCreateBodies } = await openCalendar(
    WEEKLY_STARTS.map((start) => buildOccurrence(start)),
  );

  await selectEvent(2);
  await save();

  expect(getCreateBodies()).toMatchObject([{ startsAt: WEEKLY_STARTS[2] }]);
});

it('keeps the date of an Android all-day event in every time zone', async () => {
  const event = { allDay: true, endDate: '2030-03-11T00:00:00.000Z' };
  const { selectEvent } = await openCalendar([buildOccurrence('2030-03-10T00:00:00.000Z', event)]);

  await selectEvent(0);

  expect(screen.getByText(/Mar 10|10 Mar/)).toBeOnTheScreen();
  expect(screen.getByText('1 h')).toBeOnTheScreen();
});

it('marks an event that was already imported', async () => {
  await openCalendar(
    WEEKLY_STARTS.map((start) => buildOccurrence(start)),
    buildImport(WEEKLY_STARTS[0]),
  );

  expect(await screen.findAllByText('Imported')).toHaveLength(1);
});

it('preselects Follow-up for the next occurrence of an imported series', async () => {
  const { selectEvent } = await openCalendar(
    [buildOccurrence(WEEKLY_STARTS[1])],
    buildImport(WEEKLY_STARTS[0]),
  );

  await selectEvent(0);

  expect(screen.getByRole('radio', { name: 'Follow-up' })).toBeChecked();
});
