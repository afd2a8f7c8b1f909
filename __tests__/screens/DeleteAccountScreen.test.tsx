import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import {
  fillFields,
  getButton,
  pressButton,
  pressDialogButton,
  pressOption,
} from '@tests/support/controls';
import { renderApp } from '@tests/support/render-app';
import { createTeamServer, TEAMMATE } from '@tests/support/team';

const SUCCESSION = { id: 'club-id', name: 'Hillside Choir', candidates: [TEAMMATE] };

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

async function submitDeletion() {
  await fillFields({ 'Your password': 'correct horse' });
  await pressButton('Delete my account');
  await pressDialogButton('Delete forever');
}

it('lists the records that are deleted and those that are kept', async () => {
  await renderDeletion();

  expect(screen.getByText('This deletes your account, 2 meetings and 1 task.')).toBeOnTheScreen();
  expect(screen.getByText('3 meetings stay with their other participants.')).toBeOnTheScreen();
});

it('signs out and erases the files on the device', async () => {
  const app = await renderDeletion();

  await submitDeletion();

  expect(getButton('Sign in')).toBeOnTheScreen();
  expect(app.services.clearFileCache).toHaveBeenCalled();
});

it('shows a wrong password beside the field', async () => {
  const app = await renderDeletion();
  app.server.fail('post', '/me/deletion', { status: 403, code: 'wrong_password' });

  await submitDeletion();

  expect(screen.getByText('That password isn’t right.')).toBeOnTheScreen();
});

it('is disabled until a successor is chosen', async () => {
  await renderDeletion([SUCCESSION]);

  expect(getButton('Delete my account')).toBeDisabled();
});

it('sends the chosen successor', async () => {
  const app = await renderDeletion([SUCCESSION]);
  await pressButton(/Hillside Choir/);
  await pressOption(/Sam Reyes/);

  await submitDeletion();

  expect(app.server.getRequests('post', '/me/deletion')).toMatchObject([
    { body: { successors: [{ organizationId: 'club-id', userId: TEAMMATE.id }] } },
  ]);
});

it('downloads the export as a JSON file', async () => {
  const { services } = await renderDeletion();

  await pressButton(/Export my data/);

  expect(services.documents.openDocument).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `${services.apiBaseUrl}/api/v1/me/export`,
      mimeType: 'application/json',
    }),
  );
});
