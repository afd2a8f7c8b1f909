import { screen, within } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { findDialogButton, getButton } from '@tests/support/controls';
import { buildMeeting } from '@tests/support/factories';
import { buildMinutes, createMinutesServer } from '@tests/support/minutes';
import { renderApp, runAndSettle } from '@tests/support/render-app';

const FINISH_ROUTE = '/meetings/{meetingId}/finish';

async function openFinishSheet(fields: Partial<Schemas['Meeting']> = {}) {
  const meeting = buildMeeting(fields);
  const { server, meetingId } = createMinutesServer(buildMinutes(), meeting);
  server.on('post', FINISH_ROUTE, () => ({
    ...meeting,
    finishedAt: new Date().toISOString(),
    canReadMinutes: true,
  }));
  const app = await renderApp({ route: 'Meeting', params: { meetingId }, server });
  await app.user.press(getButton('Finish'));
  await screen.findByText('Who was there?');

  async function markApologies() {
    await app.user.press(within(screen.getByLabelText('Sam Reyes')).getByLabelText('Apologies'));
    await runAndSettle();
  }

  async function confirmFinish() {
    await app.user.press(await findDialogButton('Finish meeting'));
    await runAndSettle();
  }

  return { ...app, markApologies, confirmFinish };
}

function listStoredAttendance({ records }: { records: { meetings: Schemas['Meeting'][] } }) {
  return records.meetings[0].participants.map(({ attendance }) => attendance);
}

it('acceptance check 6: opens minutes with the decision line and the task row', async () => {
  const { confirmFinish } = await openFinishSheet();

  await confirmFinish();

  expect(await screen.findByText('Decision: Budget freeze')).toBeOnTheScreen();
  expect(screen.getByText('Book the hall')).toBeOnTheScreen();
});

it.each([
  [11, 0],
  [12, 1],
])('on 11 January shows a meeting on day %i with %i warnings', async (day, warningCount) => {
  jest.setSystemTime(new Date(2027, 0, 11, 9));

  await openFinishSheet({ startsAt: new Date(2027, 0, day, 18).toISOString() });

  expect(screen.queryAllByText(/This meeting isn’t until/)).toHaveLength(warningCount);
});

it('preselects everyone as present', async () => {
  await openFinishSheet();

  expect(screen.getAllByRole('radio', { name: 'Present', checked: true })).toHaveLength(2);
});

it('records the preselected people along with the first change', async () => {
  const { server, markApologies } = await openFinishSheet();

  await markApologies();

  expect(listStoredAttendance(server)).toEqual(['present', 'apologies']);
});

it('shows when the quorum is no longer met', async () => {
  const { markApologies } = await openFinishSheet({ quorum: 2 });

  await markApologies();

  expect(screen.getByText('Quorum of 2 not met')).toBeOnTheScreen();
});

it('sends attendance that was taken offline after reconnecting', async () => {
  const { server, markApologies, goOffline, goOnline } = await openFinishSheet();
  await goOffline();
  await markApologies();

  await goOnline();

  expect(listStoredAttendance(server)).toEqual(['present', 'apologies']);
});

it('cannot finish offline', async () => {
  const { goOffline } = await openFinishSheet();

  await goOffline();

  expect(await findDialogButton('Finish meeting')).toBeDisabled();
});

it('waits for a queued write before finishing', async () => {
  const { server, markApologies, confirmFinish } = await openFinishSheet();
  const respond = server.delayNextResponse('patch', '/meetings/{meetingId}/attendance');
  await markApologies();
  await confirmFinish();
  expect(server.getRequests('post', FINISH_ROUTE)).toHaveLength(0);

  await runAndSettle(respond);

  expect(server.getRequests('post', FINISH_ROUTE)).toHaveLength(1);
});

it('asks before finishing without a write that was not saved', async () => {
  const { server, markApologies, confirmFinish } = await openFinishSheet();
  server.fail('patch', '/meetings/{meetingId}/attendance', { status: 409, code: 'conflict' });
  await markApologies();

  await confirmFinish();

  expect(await screen.findByText('1 change isn’t saved')).toBeOnTheScreen();
  expect(server.getRequests('post', FINISH_ROUTE)).toHaveLength(0);
});

it('adds a guest by name', async () => {
  const { user } = await openFinishSheet();
  await user.press(getButton('Add a guest'));
  await user.paste(await screen.findByLabelText('Name'), 'Lena Fischer');

  await user.press(await findDialogButton('Add'));

  expect(await screen.findByRole('button', { name: 'Remove Lena Fischer' })).toBeOnTheScreen();
});

it('refuses a quorum that is not a whole number', async () => {
  const { user } = await openFinishSheet();
  await user.press(getButton('Set a quorum'));
  await user.paste(await screen.findByLabelText('Number of people'), '2.5');

  await user.press(await findDialogButton('Save'));

  expect(screen.getByText('Enter a whole number from 1 to 200.')).toBeOnTheScreen();
});
