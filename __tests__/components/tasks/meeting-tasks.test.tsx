import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { CarriedTaskList } from '@/components/tasks/CarriedTaskList';
import { buildAgendaItem, buildMeeting, buildTask } from '@tests/support/factories';
import { renderApp, renderSignedIn, runAndSettle } from '@tests/support/render-app';
import { findOption, getButton, getCheckbox, getDateInDays, SAM } from '@tests/support/tasks';

function renderSegment(meeting: Schemas['Meeting']) {
  const params = { meetingId: meeting.id, segment: 'tasks' } as const;
  return renderApp({ route: 'Meeting', params, meetings: [meeting] });
}

function renderCarriedTasks(tasks: Schemas['Task'][]) {
  const item = buildAgendaItem({ kind: 'openTasks', carriedTaskIds: tasks.map(({ id }) => id) });
  const meeting = buildMeeting({ tasks, agendaItems: [item] });
  return renderSignedIn(<CarriedTaskList meeting={meeting} item={item} />, { meetings: [meeting] });
}

describe('MeetingTasksSegment', () => {
  it('adds a task note with the selected owner and due date', async () => {
    const { user, server } = await renderSegment(buildMeeting());
    await user.paste(screen.getByLabelText('Add a task'), 'Book the hall');
    await user.press(await findOption('Sam Reyes'));
    await user.press(await findOption('Tomorrow'));

    await user.press(getButton('Add task'));
    await runAndSettle();

    expect(server.records.meetings[0].notes).toMatchObject([
      { kind: 'task', text: 'Book the hall', owner: SAM, dueDate: getDateInDays(1) },
    ]);
    expect(getCheckbox('Book the hall')).toBeOnTheScreen();
  });

  it('reads the owner and due date from the text', async () => {
    const { user, server } = await renderSegment(buildMeeting());
    await user.paste(screen.getByLabelText('Add a task'), 'Sam to book the hall by tomorrow');

    await user.press(getButton('Add task'));
    await runAndSettle();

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
});

describe('CarriedTaskList', () => {
  it('completes a carried task', async () => {
    const { user, server } = await renderCarriedTasks([buildTask()]);

    await user.press(getCheckbox('Book the hall'));
    await runAndSettle();

    expect(server.records.meetings[0].tasks).toMatchObject([{ status: 'done' }]);
  });

  it('expands a long list on request', async () => {
    const { user } = await renderCarriedTasks(Array.from({ length: 12 }, () => buildTask()));

    await user.press(getButton('Show all 12 tasks'));

    expect(screen.getAllByRole('checkbox')).toHaveLength(12);
  });
});
