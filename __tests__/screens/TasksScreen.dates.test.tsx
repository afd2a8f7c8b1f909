import { screen } from '@testing-library/react-native';

import { findDialogButton } from '@tests/support/dialog';
import { buildTask } from '@tests/support/factories';
import { confirmDatePicker } from '@tests/support/FakeDatePicker';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { getButton, getCheckbox } from '@tests/support/tasks';

const task = buildTask({ dueDate: '2027-03-10' });

function renderTask() {
  jest.setSystemTime(new Date(2027, 2, 1, 12));
  return renderApp({ route: 'Task', params: { taskId: task.id }, tasks: [task] });
}

async function openDatePicker() {
  const app = await renderTask();
  await app.user.press(getButton(/^Due/));
  await app.user.press(await findDialogButton('Choose a date'));
  return { ...app, picker: await screen.findByTestId('date-picker') };
}

it('shows the due date as the same calendar day', async () => {
  await renderTask();

  expect(getButton(/^Due/)).toHaveTextContent(/Wed.*(10 Mar|Mar 10)/);
});

it('keeps the due date when the picker is confirmed unchanged', async () => {
  const { server, picker } = await openDatePicker();

  await confirmDatePicker(picker.props.value);
  await advanceTime(1000);

  expect(server.records.tasks[0].dueDate).toBe('2027-03-10');
});

it.each([0, 23])('saves the local date of a value picked at hour %i', async (hour) => {
  const { server } = await openDatePicker();

  await confirmDatePicker(new Date(2027, 2, 14, hour, 30));
  await advanceTime(1000);

  expect(server.records.tasks[0].dueDate).toBe('2027-03-14');
});

it('is not overdue in the evening of the due date', async () => {
  // In Los Angeles this is 2027-03-11T03:00Z.
  jest.setSystemTime(new Date(2027, 2, 10, 19));

  await renderApp({ route: 'Tasks', tasks: [task] });

  expect(getCheckbox('Overdue: 0')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('becomes overdue at local midnight', async () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59, 30));
  await renderApp({ route: 'Tasks', tasks: [task] });

  await advanceTime(60_000);

  expect(getCheckbox('Overdue: 1')).toBeOnTheScreen();
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});
