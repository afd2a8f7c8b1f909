import { screen } from '@testing-library/react-native';

import { getButton, getCheckbox } from '@tests/support/controls';
import { buildMeeting, buildTask, buildTaskNote } from '@tests/support/factories';
import { renderApp, runAndSettle } from '@tests/support/render-app';
import { listTaskTitles, renderTasks, selectFilter } from '@tests/support/tasks';

it.each([
  ['Overdue: 1', 'Get quotes'],
  ['In progress: 1', 'Send budget'],
  ['Done: 1', 'Order badges'],
])('lists the tasks of the count "%s"', async (count, title) => {
  const { user } = await renderTasks();

  await user.press(getCheckbox(count));
  await runAndSettle();

  expect(listTaskTitles()).toEqual([title]);
});

it('lists cancelled tasks through the status chip', async () => {
  await renderTasks();

  await selectFilter('Status', 'Cancelled');

  expect(listTaskTitles()).toEqual(['Hire a band']);
});

it('acceptance check 5: lists the task of a task note under its owner', async () => {
  const { task, note } = buildTaskNote({ owner: { email: 'x@test.example', name: null } });
  const meetings = [buildMeeting({ tasks: [task], notes: [note] })];
  await renderApp({ route: 'Tasks', meetings, tasks: [buildTask({ title: 'Own' })] });

  await selectFilter('Person', 'x@test.example');

  expect(listTaskTitles()).toEqual([task.title]);
});

it('offers "Me" as the first person', async () => {
  const { user } = await renderTasks();

  await user.press(getButton('Person'));

  const [, firstPerson] = await screen.findAllByRole('radio');
  expect(firstPerson).toHaveTextContent(/Me/);
});

it('combines filters', async () => {
  await renderTasks();

  await selectFilter('Person', /Sam Reyes/);
  await selectFilter('Project', 'Spring fair');

  expect(listTaskTitles()).toEqual(['Book the hall']);
});

it('clears a filter with one press', async () => {
  const app = await renderTasks();
  await selectFilter('Project', 'Spring fair');

  await app.user.press(getButton('Clear filter: Spring fair'));

  expect(listTaskTitles()).toHaveLength(3);
});

it('keeps the filters across a restart', async () => {
  const app = await renderTasks();
  await selectFilter('Person', /Sam Reyes/);

  await app.restartApp();

  expect(listTaskTitles()).toEqual(['Get quotes', 'Book the hall']);
});

it('offers to clear filters that match nothing', async () => {
  const app = await renderTasks();
  await selectFilter('Project', 'Spring fair');
  await app.user.press(getCheckbox('Overdue: 0'));

  await app.user.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(listTaskTitles()).toHaveLength(3);
});

it('filters the cached tasks offline', async () => {
  const app = await renderTasks();
  await app.goOffline();

  await selectFilter('Person', /Sam Reyes/);

  expect(listTaskTitles()).toEqual(['Get quotes', 'Book the hall']);
  expect(screen.getByText(/Only tasks saved on this phone/)).toBeOnTheScreen();
});
