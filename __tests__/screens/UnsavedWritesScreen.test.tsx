import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createNoteActions } from '@/stores/write-actions';
import { findDialogButton, getButton } from '@tests/support/controls';
import { buildMeeting } from '@tests/support/factories';
import { renderApp, runAndSettle } from '@tests/support/render-app';
import { NOTE_ROUTE } from '@tests/support/routes';

async function renderRejectedNote() {
  const meeting = buildMeeting();
  const app = await renderApp({ route: 'UnsavedWrites', meetings: [meeting] });
  const acceptNotes = app.server.fail('put', NOTE_ROUTE, { status: 404, code: 'not_found' });
  const { createNote } = createNoteActions(app.getStores(), meeting.id);
  await runAndSettle(() => createNote({ kind: 'note', text: 'Budget freeze' }));
  return { ...app, acceptNotes };
}

it('shows the text of a rejected note and the reason', async () => {
  await renderRejectedNote();

  expect(screen.getByText('Budget freeze')).toBeOnTheScreen();
  expect(screen.getByText(/was deleted, or you no longer have access/)).toBeOnTheScreen();
});

it('keeps a rejected note across a restart', async () => {
  const { restartApp } = await renderRejectedNote();

  await restartApp();

  expect(screen.getByText('Budget freeze')).toBeOnTheScreen();
});

it('sends the note again on Retry', async () => {
  const { user, server, acceptNotes } = await renderRejectedNote();
  acceptNotes();

  await user.press(getButton('Retry'));

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  expect(server.records.meetings[0]?.notes).toMatchObject([{ text: 'Budget freeze' }]);
});

it('copies the text', async () => {
  const { user } = await renderRejectedNote();

  await user.press(getButton('Copy'));

  expect(setStringAsync).toHaveBeenCalledWith('Budget freeze');
});

it('discards the note after a confirmation', async () => {
  const { user } = await renderRejectedNote();
  await user.press(getButton('Discard'));

  await user.press(await findDialogButton('Discard'));

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});
