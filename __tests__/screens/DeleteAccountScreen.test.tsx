import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { fillFields, getButton, pressButton } from '@tests/support/accounts';
import { renderApp } from '@tests/support/render-app';
import { createTeamServer, pressDialogButton, pressOption, SAM } from '@tests/support/team';

const SUCCESSION = { id: 'club-id', name: 'Hillside Choir', candidates: [SAM] };

function renderDeletion(successions: Schemas['Succession'][] = []) {
  const server = createTeamServer();
  server.on('get', '/me/deletion', () => ({
    meetingCount: 2,
    transferableMeetingCount: 0,
    taskCount: 1,
    documentCount: 0,
    privateNoteCount: 0,
    templateCount: 0,
    keptMeetingCount: 3,
    unsentMinutesCount: 0,
    successions,
  }));
  server.on('post', '/me/deletion', () => undefined);
  return renderApp({ route: 'DeleteAccount', server });
}

async function submitDeletion({ user }: Awaited<ReturnType<typeof renderDeletion>>) {
  await fillFields({ 'Your password': 'correct horse' });
  await pressButton(user, 'Delete my account');
  await pressDialogButton(user, 'Delete forever');
}

it('says what goes and what stays', async () => {
  await renderDeletion();

  expect(screen.getByText('This deletes your account, 2 meetings and 1 task.')).toBeOnTheScreen();
  expect(screen.getByText('3 meetings stay with their other participants.')).toBeOnTheScreen();
});

it('signs out and erases the files on the device', async () => {
  const app = await renderDeletion();

  await submitDeletion(app);

  expect(getButton('Sign in')).toBeOnTheScreen();
  expect(app.services.clearFileCache).toHaveBeenCalled();
});

it('shows a wrong password beside the field', async () => {
  const app = await renderDeletion();
  app.server.fail('post', '/me/deletion', { status: 403, code: 'wrong_password' });

  await submitDeletion(app);

  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
});

it('is disabled until a successor is chosen', async () => {
  await renderDeletion([SUCCESSION]);

  expect(getButton('Delete my account')).toBeDisabled();
});

it('sends the chosen successor', async () => {
  const app = await renderDeletion([SUCCESSION]);
  await pressButton(app.user, /Hillside Choir/);
  await pressOption(app.user, /Sam Reyes/);

  await submitDeletion(app);

  expect(app.server.getRequests('post', '/me/deletion')).toMatchObject([
    { body: { successors: [{ organizationId: 'club-id', userId: SAM.id }] } },
  ]);
});

it('downloads the export as a JSON file', async () => {
  const { user, services } = await renderDeletion();

  await pressButton(user, /Export my data/);

  expect(services.documents.openDocument).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${services.apiBaseUrl}/api/v1/me/export`,
      mimeType: 'application/json',
    }),
  );
});
