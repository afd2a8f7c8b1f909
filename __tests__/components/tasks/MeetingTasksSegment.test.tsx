import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { findOption, getCheckbox, pressButton } from '@tests/support/controls';
import { buildMeeting, buildTask, SAM } from '@tests/support/factories';
import { renderApp } from '@tests/support/render-app';
import { getDateInDays } from '@tests/support/tasks';

function renderSegment(meeting: Schemas['Meeting']) {
  const params = { meetingId: meeting.id, segment: 'tasks' } as const;
  return renderApp({ route: 'Meeting', params, meetings: [meeting] });
}

it('adds a task note with the selected owner and due date', async () => {
  const { user, server } = await renderSegment(buildMeeting());
  await user.paste(screen.getByLabelText('Add a task'), 'Book the hall');
  await user.press(await findOption('Sam Reyes'));
  await user.press(await findOption('Tomorrow'));

  await pressButton('Add task');

  expect(server.records.meetings[0].notes).toMatchObject([
    { kind: 'task', text: 'Book the hall', owner: SAM, dueDate: getDateInDays(1) },
  ]);
  expect(getCheckbox('Book the hall')).toBeOnTheScreen();
});

it('reads the owner and due date from the text', async () => {
  const { user, server } = await renderSegment(buildMeeting());
  await user.paste(screen.getByLabelText('Add a task'), 'Sam to book the hall by tomorrow');

  await pressButton('Add task');

  expect(server.records.meetings[0].notes).toMatchObject([
    { text: 'Book the hall', owner: SAM, dueDate: getDateInDays(1) },
  ]);
});

it('separates carried tasks from those raised in the meeting', async () => {
  const meeting = buildMeeting();
  const source = { id: meeting.id, title: meeting.title, canOpen: true };
  meeting.tasks = [buildTask({ meeting: source }), buildTask({ title: 'Get quotes' })];

  await renderSegment(meeting);

  expect(screen.getByRole('heading', { name: 'From this meeting' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'From earlier meetings' })).toBeOnTheScreen();
});

it('has no composer in a cancelled meeting', async () => {
  await renderSegment(buildMeeting({ status: 'cancelled', canContribute: false }));

  expect(screen.getByText('No tasks were created in this meeting.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a task')).not.toBeOnTheScreen();
});
