import { screen } from '@testing-library/react-native';

import { getButton } from '@tests/support/controls';
import { buildMeeting } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { createServer } from '@tests/support/server';

function buildMeetingAt(title: string, start: Date) {
  return buildMeeting({ title, startsAt: start.toISOString() });
}

beforeEach(() => jest.setSystemTime(new Date(2027, 0, 11, 18, 18)));

it('offers to create the first meeting', async () => {
  const { user } = await renderApp();

  expect(screen.getByText('No meetings yet')).toBeOnTheScreen();
  await user.press(getButton('New meeting'));

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('shows one card per day', async () => {
  const meetings = [
    buildMeetingAt('One-on-one', new Date(2027, 0, 11, 10)),
    buildMeetingAt('Board', new Date(2027, 0, 11, 20)),
    buildMeetingAt('Fair', new Date(2027, 0, 14, 9)),
  ];

  await renderApp({ meetings });

  expect(screen.getAllByRole('heading', { name: /Today|Thursday/ })).toHaveLength(2);
});

it('opens the notes of a meeting that is about to start', async () => {
  const { user } = await renderApp({
    meetings: [buildMeetingAt('Board', new Date(2027, 0, 11, 18, 30))],
  });

  await user.press(getButton('Take notes · starts in 12 min'));

  expect(await screen.findByRole('tab', { name: /Notes/ })).toBeSelected();
});

it('lists drafts under their own counted filter', async () => {
  const { user } = await renderApp({
    meetings: [buildMeeting({ startsAt: null, status: 'draft' })],
  });

  expect(screen.getByText('Nothing coming up')).toBeOnTheScreen();
  await user.press(screen.getByRole('radio', { name: 'Drafts · 1' }));

  expect(await screen.findByText('Board meeting')).toBeOnTheScreen();
});

it('shows cached meetings after an offline restart', async () => {
  const { goOffline, restartApp } = await renderApp({ meetings: [buildMeeting()] });
  await goOffline();

  await restartApp();

  expect(screen.getByText('Board meeting')).toBeOnTheScreen();
});

it('offers Retry when the list fails to load', async () => {
  const server = createServer();
  server.fail('get', '/meetings', { status: 500, code: 'internal_error' });

  await renderApp({ server });

  expect(getButton('Retry')).toBeOnTheScreen();
});
