import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { Schemas } from '@/api/types';
import type { MeetingSegment } from '@/navigation/types';
import {
  findDialogButton,
  getButton,
  pressButton,
  pressDialogButton,
} from '@tests/support/controls';
import { buildAgendaItem, buildMeeting, buildNote } from '@tests/support/factories';
import { advanceTime, renderApp, runAndSettle } from '@tests/support/render-app';
import { MEETING_ROUTE } from '@tests/support/routes';

async function renderMeeting(
  fields: Partial<Schemas['Meeting']> = {},
  { segment, others = [] }: { segment?: MeetingSegment; others?: Schemas['Meeting'][] } = {},
) {
  const meeting = buildMeeting(fields);
  const params = { meetingId: meeting.id, segment };
  const app = await renderApp({ route: 'Meeting', params, meetings: [meeting, ...others] });
  return {
    ...app,
    meeting,
    async selectAction(name: string) {
      await pressButton('More actions');
      await pressDialogButton(name);
    },
  };
}

it.each([
  ['notes', 15],
  ['agenda', 2],
] as const)('polls the %s segment %i times in 30 s', async (segment, expectedCount) => {
  const { server } = await renderMeeting({}, { segment });
  const initialCount = server.getRequests('get', MEETING_ROUTE).length;

  await advanceTime(30_000);

  expect(server.getRequests('get', MEETING_ROUTE)).toHaveLength(initialCount + expectedCount);
});

it('shows the unavailable state when the meeting is deleted or access is removed', async () => {
  const { server, refetch } = await renderMeeting();

  server.records.meetings = [];
  await refetch();

  expect(screen.getByText('This meeting isn’t available')).toBeOnTheScreen();
});

it('offers a participant no action of the organizer', async () => {
  const { user } = await renderMeeting({ isOrganizer: false, canEdit: false });

  await user.press(getButton('More actions'));

  expect(await findDialogButton('Copy details')).toBeOnTheScreen();
  expect(screen.queryByText(/Edit meeting|Cancel meeting|follow-up/)).not.toBeOnTheScreen();
});

it('copies the details with the agenda', async () => {
  const fields = { startsAt: null, location: 'Library', agendaItems: [buildAgendaItem()] };
  const { selectAction } = await renderMeeting(fields);

  await selectAction('Copy details');

  expect(setStringAsync).toHaveBeenCalledWith('Board meeting\nLibrary\n\n1. Spring fair');
});

it('opens the video link', async () => {
  const { user } = await renderMeeting({ videoLink: 'https://meet.example.com/board' });

  await user.press(getButton('Join call'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://meet.example.com/board');
});

it('makes the minutes the main action once they can be read', async () => {
  await renderMeeting({ status: 'held', canReadMinutes: true });

  expect(getButton('Open minutes')).toBeOnTheScreen();
  expect(screen.queryByText(/Send agenda|Take notes/)).not.toBeOnTheScreen();
});

it('offers no call in a cancelled meeting', async () => {
  await renderMeeting({ videoLink: 'https://meet.example.com/board', status: 'cancelled' });

  expect(screen.queryByText('Join call')).not.toBeOnTheScreen();
});

it('exports the agenda from the menu of the compact header', async () => {
  const { server, selectAction } = await renderMeeting({}, { segment: 'notes' });
  server.on('get', `${MEETING_ROUTE}/agenda/printout`, () => ({
    title: 'Agenda',
    html: '',
    text: '1. Spring fair',
  }));

  await selectAction('Share or print the agenda');
  await pressDialogButton('Copy as text');

  expect(setStringAsync).toHaveBeenCalledWith('1. Spring fair');
});

it('cancels the meeting after a confirmation', async () => {
  const { user, server, meeting, selectAction } = await renderMeeting();
  server.on('post', `${MEETING_ROUTE}/cancel`, () => ({
    ...meeting,
    status: 'cancelled',
    canEdit: false,
  }));

  await selectAction('Cancel meeting');
  await user.press(await findDialogButton('Cancel meeting'));

  expect(await screen.findByText('Cancelled and read-only')).toBeOnTheScreen();
});

it('restores a cancelled meeting', async () => {
  const { user, server, meeting } = await renderMeeting({ status: 'cancelled', canEdit: false });
  server.on('post', `${MEETING_ROUTE}/restore`, () => ({ ...meeting, status: 'scheduled' }));

  await user.press(getButton('Restore'));

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

it('deletes a draft and returns to the list', async () => {
  const { user, server, selectAction } = await renderMeeting({ status: 'draft', canDelete: true });
  server.on('delete', MEETING_ROUTE, () => void server.records.meetings.pop());

  await selectAction('Delete meeting');
  await user.press(await findDialogButton('Delete'));

  expect(await screen.findByText('No meetings yet')).toBeOnTheScreen();
});

it('corrects an address from the people sheet', async () => {
  const { user, server, meeting } = await renderMeeting();
  const route = `${MEETING_ROUTE}/participants/{participantId}` as const;
  server.on('patch', route, () => meeting);

  await user.press(getButton(/2 people/));
  await user.press(await findDialogButton('Edit Sam Reyes'));
  await user.paste(await screen.findByLabelText('Email'), ' Sam.Reyes@test.example');
  await user.press(await findDialogButton('Save'));
  await runAndSettle();

  expect(server.getRequests('patch', route)).toMatchObject([
    { body: { email: 'sam.reyes@test.example' } },
  ]);
});

it('adds the newer tasks of the previous meeting', async () => {
  const { server, meeting } = await renderMeeting({ newerTaskCount: 2 });
  server.on('post', `${MEETING_ROUTE}/carried-tasks`, () => ({ ...meeting, newerTaskCount: 0 }));

  await pressButton('Add to agenda');

  expect(screen.queryByText('Add to agenda')).not.toBeOnTheScreen();
});

it('shows the decisions of the previous meeting in one tap', async () => {
  const notes = [
    buildNote({ kind: 'decision', text: 'Budget freeze' }),
    buildNote({ text: 'Chat' }),
  ];
  const previousMeeting = buildMeeting({ notes });
  const { user } = await renderMeeting({ previousMeeting }, { others: [previousMeeting] });

  await user.press(getButton('Previous meeting'));

  expect(await screen.findByText('Budget freeze')).toBeOnTheScreen();
  expect(screen.queryByText('Chat')).not.toBeOnTheScreen();
});

it('opens the next meeting of the chain', async () => {
  const nextMeeting = buildMeeting({ title: 'February board' });
  const { user } = await renderMeeting({ nextMeetings: [nextMeeting] }, { others: [nextMeeting] });

  await user.press(getButton(/^Next:/));

  expect(await screen.findByRole('heading', { name: 'February board' })).toBeOnTheScreen();
});
