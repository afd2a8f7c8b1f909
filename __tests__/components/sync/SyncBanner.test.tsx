import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PendingMark } from '@/components/sync/PendingMark';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { createNoteActions, createTaskActions } from '@/stores/write-actions';
import { getButton } from '@tests/support/controls';
import { buildMeeting, buildTask } from '@tests/support/factories';
import { advanceTime, renderApp, renderSignedIn, runAndSettle } from '@tests/support/render-app';

async function renderStatus() {
  const [meeting, task] = [buildMeeting(), buildTask()];
  const app = await renderSignedIn(
    <>
      <SyncBanner />
      <PendingMark recordId={task.id} />
    </>,
    { meetings: [meeting], tasks: [task] },
  );
  const { createNote } = createNoteActions(app.getStores(), meeting.id);
  const { updateTask } = createTaskActions(app.getStores());
  return {
    ...app,
    addNote: () => runAndSettle(() => createNote({ kind: 'note', text: 'Budget freeze' })),
    completeTask: () => runAndSettle(() => updateTask(task, { status: 'done' })),
  };
}

it('shows and announces the number of notes saved offline', async () => {
  const { goOffline, addNote } = await renderStatus();
  await goOffline();

  await addNote();

  const message = 'Offline · 1 note saved on this phone';
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
});

it('is announced only by the screen in front', async () => {
  const task = buildTask();
  const { goOffline } = await renderApp({
    route: 'Task',
    params: { taskId: task.id },
    tasks: [task],
  });
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

  await goOffline();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
});

it('marks a record that was changed offline', async () => {
  const { goOffline, completeTask } = await renderStatus();
  await goOffline();

  await completeTask();

  expect(screen.getByRole('img', { name: 'Saved on this phone' })).toBeOnTheScreen();
});

it('removes the banner and the mark after reconnecting', async () => {
  const { goOffline, goOnline, completeTask } = await renderStatus();
  await goOffline();
  await completeTask();

  await goOnline();

  expect(screen.queryByText(/Offline/)).not.toBeOnTheScreen();
  expect(screen.queryByRole('img')).not.toBeOnTheScreen();
});

it('marks a rejected write and offers to review it', async () => {
  const { server, completeTask } = await renderStatus();
  server.fail('patch', '/tasks/{taskId}', { status: 403, code: 'forbidden' });

  await completeTask();

  expect(screen.getByText('1 change not saved')).toBeOnTheScreen();
  expect(getButton('Review')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Not saved' })).toBeOnTheScreen();
});

it('shows one toast for a whole outage', async () => {
  const { server, getStores } = await renderApp({ route: 'UnsavedWrites' });
  const message = /taking too long/;
  server.setConnection('timeout');
  await runAndSettle(getStores().sessionActions.refreshUser);
  const toast = screen.queryByText(message);

  await advanceTime(120_000);

  expect(toast).not.toBeNull();
  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announcements.filter(([text]) => message.test(text))).toHaveLength(1);
});
