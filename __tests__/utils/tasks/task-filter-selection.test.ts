import {
  DEFAULT_SELECTION,
  mergeFilterOptions,
  selectStatus,
} from '@/utils/tasks/task-filter-selection';
import { buildTask } from '@tests/support/factories';

const TOMAS = { email: 'ruiz@test.example', name: 'Tomás Ruiz' };

it('has one person filter entry for an address in any letter case', () => {
  const owner = { email: 'ada.okafor@example.com', name: 'Ada Okafor' };
  const queuedTask = buildTask({ owner: { email: 'Ada.Okafor@Example.com', name: null } });
  const serverOptions = { owners: [owner], projects: [], departments: [] };

  expect(mergeFilterOptions(TOMAS, serverOptions, [queuedTask]).owners).toEqual([TOMAS, owner]);
});

it.each([
  ['inProgress', true],
  ['done', false],
] as const)('selecting status=%s leaves the overdue filter %s', (status, expectedOverdue) => {
  const selection = selectStatus({ ...DEFAULT_SELECTION, overdue: true }, status);

  expect(selection.overdue).toBe(expectedOverdue);
});
