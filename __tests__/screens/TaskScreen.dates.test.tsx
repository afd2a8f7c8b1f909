import { screen } from '@testing-library/react-native';

import { findOption, finishAnimations, getButton } from '@tests/support/controls';
import { buildTask } from '@tests/support/factories';
import { confirmDatePicker } from '@tests/support/FakeDatePicker';
import { renderApp } from '@tests/support/render-app';

const task = buildTask({ dueDate: '2027-03-10' });

function renderTask() {
  jest.setSystemTime(new Date(2027, 2, 1, 12));
  return renderApp({ route: 'Task', params: { taskId: task.id }, tasks: [task] });
}

async function openDatePicker() {
  const app = await renderTask();
  await app.user.press(getButton(/^Due/));
  await app.user.press(await findOption(/Choose a date/));
  return { ...app, picker: await screen.findByTestId('date-picker') };
}

it('shows the due date as the same calendar day', async () => {
  await renderTask();

  expect(getButton(/^Due/)).toHaveTextContent(/Wed.*(10 Mar|Mar 10)/);
});

it('keeps the due date when the picker is confirmed unchanged', async () => {
  const { server, picker } = await openDatePicker();

  await confirmDatePicker(picker.props.value);
  await finishAnimations();

  expect(server.records.tasks[0].dueDate).toBe('2027-03-10');
});

it.each([0, 23])('saves the local date of a value picked at hour %i', async (hour) => {
  const { server } = await openDatePicker();

  await confirmDatePicker(new Date(2027, 2, 14, hour, 30));
  await finishAnimations();

  expect(server.records.tasks[0].dueDate).toBe('2027-03-14');
});
