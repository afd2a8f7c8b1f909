import { screen } from '@testing-library/react-native';

import { getCheckbox } from '@tests/support/controls';
import { buildTask } from '@tests/support/factories';
import { advanceTime, renderApp } from '@tests/support/render-app';

const task = buildTask({ dueDate: '2027-03-10' });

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
