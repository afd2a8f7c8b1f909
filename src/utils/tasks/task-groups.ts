import { isSameISOWeek } from 'date-fns/isSameISOWeek';

import type { Schemas } from '@/api/types';
import { type CalendarDate, countDaysBetween, toLocalDate } from '@/utils/calendar-date';

import { compareTasks, isClosedStatus } from './filter-tasks';
import type { StatusFilter } from './task-filter-selection';

type Task = Schemas['Task'];
type DueDateGroup = 'overdue' | 'today' | 'tomorrow' | 'thisWeek' | 'later' | 'undated';

export type TaskGroup = DueDateGroup | 'done' | 'cancelled' | 'raised' | 'carried';

/** One row of a virtualized list, with its position in its group's card. */
export interface GroupedTask {
  readonly task: Task;
  readonly group: TaskGroup;
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

export function getDueDateGroup(dueDate: CalendarDate | null, today: CalendarDate): DueDateGroup {
  if (!dueDate) return 'undated';
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) return 'overdue';
  if (dayCount === 0) return 'today';
  if (dayCount === 1) return 'tomorrow';
  return isSameISOWeek(toLocalDate(dueDate), toLocalDate(today)) ? 'thisWeek' : 'later';
}

/** Tasks of the same group must be adjacent in `tasks`. */
function groupTasks(tasks: readonly Task[], getGroup: (task: Task) => TaskGroup): GroupedTask[] {
  return tasks
    .map((task) => ({ task, group: getGroup(task) }))
    .map((row, index, rows) => ({
      ...row,
      isFirst: rows[index - 1]?.group !== row.group,
      isLast: rows[index + 1]?.group !== row.group,
    }));
}

/** Lists the tasks carried into `meeting`, then those raised in it, so that a new one is last. */
export function groupMeetingTasks(meeting: Schemas['Meeting']): GroupedTask[] {
  const isRaised = (task: Task) => task.meeting?.id === meeting.id;
  const carriedTasks = meeting.tasks.filter((task) => !isRaised(task));
  return groupTasks([...carriedTasks, ...meeting.tasks.filter(isRaised)], (task) =>
    isRaised(task) ? 'raised' : 'carried',
  );
}

/** Groups a filtered list. A toggled task that has left `tasks` keeps its position. */
export function groupListedTasks(
  tasks: readonly Task[],
  toggledTasks: readonly Task[],
  query: { readonly status: StatusFilter; readonly today: CalendarDate },
): GroupedTask[] {
  const { status, today } = query;
  const retainedTasks = toggledTasks.filter(({ id }) => tasks.every((task) => task.id !== id));
  const sortedTasks = [...tasks, ...retainedTasks].sort((first, second) =>
    compareTasks(first, second, query),
  );
  return groupTasks(sortedTasks, ({ dueDate }) =>
    isClosedStatus(status) ? status : getDueDateGroup(dueDate, today),
  );
}
