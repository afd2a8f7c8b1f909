import fc from 'fast-check';

import { addCalendarDays } from '@/utils/calendar-date';
import { getDueDateGroup, groupListedTasks } from '@/utils/tasks/task-groups';
import { buildTask } from '@tests/support/factories';

const MONDAY = '2027-03-08';
const anyToday = fc.nat(730).map((dayCount) => addCalendarDays(MONDAY, dayCount));

it.each([
  ['2027-03-07', 'overdue'],
  ['2027-03-08', 'today'],
  ['2027-03-09', 'tomorrow'],
  ['2027-03-14', 'thisWeek'],
  ['2027-03-15', 'later'],
  [null, 'undated'],
])('on a Monday, dueDate=%s is in the group %s', (dueDate, expectedGroup) => {
  expect(getDueDateGroup(dueDate, MONDAY)).toBe(expectedGroup);
});

it('starts each group exactly once', () => {
  const anyDayOffsets = fc.array(fc.option(fc.integer({ min: -3, max: 10 })));
  fc.assert(
    fc.property(anyToday, anyDayOffsets, (today, dayOffsets) => {
      const tasks = dayOffsets.map((offset) =>
        buildTask({ dueDate: offset === null ? null : addCalendarDays(today, offset) }),
      );

      const rows = groupListedTasks(tasks, [], { status: 'active', today });

      const startedGroups = rows.filter(({ isFirst }) => isFirst).map(({ group }) => group);
      expect(startedGroups).toEqual([...new Set(rows.map(({ group }) => group))]);
    }),
  );
});
