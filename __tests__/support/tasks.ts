import { screen } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/utils/calendar-date';

import { pressButton, pressOption } from './controls';
import { buildTask, SAM } from './factories';
import { renderApp } from './render-app';

export function getDateInDays(dayCount: number) {
  return addCalendarDays(getToday(), dayCount);
}

const FAIR = { id: 'fair', name: 'Spring fair' };

export function buildTasks() {
  return [
    buildTask({ title: 'Get quotes', dueDate: getDateInDays(-3), owner: SAM }),
    buildTask({ title: 'Send budget', dueDate: getToday(), status: 'inProgress', project: FAIR }),
    buildTask({ title: 'Book the hall', owner: SAM, project: FAIR }),
    buildTask({ title: 'Order badges', status: 'done' }),
    buildTask({ title: 'Hire a band', status: 'cancelled' }),
  ];
}

export function renderTasks(tasks = buildTasks()) {
  return renderApp({ route: 'Tasks', tasks });
}

/** The checkboxes after the four counts belong to the rows. */
export function listTaskTitles() {
  const rowCheckboxes = screen.getAllByRole('checkbox').slice(4);
  return rowCheckboxes.map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

export async function selectFilter(chip: string, option: string | RegExp) {
  await pressButton(chip);
  await pressOption(option);
}
