import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { CarriedTaskList } from '@/components/tasks/CarriedTaskList';
import { getButton, getCheckbox } from '@tests/support/controls';
import { buildAgendaItem, buildMeeting, buildTask } from '@tests/support/factories';
import { renderSignedIn, runAndSettle } from '@tests/support/render-app';

function renderCarriedTasks(tasks: Schemas['Task'][]) {
  const item = buildAgendaItem({ kind: 'openTasks', carriedTaskIds: tasks.map(({ id }) => id) });
  const meeting = buildMeeting({ tasks, agendaItems: [item] });
  return renderSignedIn(<CarriedTaskList meeting={meeting} item={item} />, { meetings: [meeting] });
}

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
