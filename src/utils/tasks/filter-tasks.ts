// The offline counterpart of server/minutebook/tasks/listing.py.
// Both are tested with server/tests/tasks/filter_cases.json.
import type { TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/utils/calendar-date';
import { compareText } from '@/utils/text';

type Task = Schemas['Task'];

const LAST_DATE = '9999-12-31';

export function isActiveTask(task: Pick<Task, 'status'>): boolean {
  return task.status === 'open' || task.status === 'inProgress';
}

export function isClosedStatus(status: TaskQuery['status']): status is 'done' | 'cancelled' {
  return status === 'done' || status === 'cancelled';
}

export function isOverdueTask(
  task: Pick<Task, 'status' | 'dueDate'>,
  today: CalendarDate,
): boolean {
  return isActiveTask(task) && task.dueDate !== null && task.dueDate < today;
}

function matchesScope(task: Task, { ownerEmail, projectId, departmentId }: TaskQuery): boolean {
  return (
    (!ownerEmail || task.owner.email === ownerEmail.trim().toLowerCase()) &&
    (!projectId || task.project?.id === projectId) &&
    (!departmentId || task.department?.id === departmentId)
  );
}

function matchesStatus(task: Task, { status, overdue, today }: TaskQuery): boolean {
  if (overdue && !isOverdueTask(task, today)) return false;
  if (status === 'active') return isActiveTask(task);
  return !status || task.status === status;
}

/** Orders by due date, undated last; a list of closed tasks, most recently changed first. */
export function compareTasks(first: Task, second: Task, { status }: TaskQuery): number {
  if (isClosedStatus(status)) {
    return compareText(second.updatedAt, first.updatedAt) || compareText(second.id, first.id);
  }
  return (
    compareText(first.dueDate ?? LAST_DATE, second.dueDate ?? LAST_DATE) ||
    compareText(first.createdAt, second.createdAt) ||
    compareText(first.id, second.id)
  );
}

/** Returns the tasks that match every filter of `query`, in list order. */
export function filterTasks(tasks: readonly Task[], query: TaskQuery): Task[] {
  return tasks
    .filter((task) => matchesScope(task, query) && matchesStatus(task, query))
    .sort((first, second) => compareTasks(first, second, query));
}

/** Counts under the person, project and department filters, whatever the status filter. */
export function countTasks(tasks: readonly Task[], query: TaskQuery): Schemas['TaskCounts'] {
  const scopedTasks = tasks.filter((task) => matchesScope(task, query));
  const countMatches = (isMatch: (task: Task) => boolean) => scopedTasks.filter(isMatch).length;
  return {
    active: countMatches(isActiveTask),
    overdue: countMatches((task) => isOverdueTask(task, query.today)),
    inProgress: countMatches(({ status }) => status === 'inProgress'),
    done: countMatches(({ status }) => status === 'done'),
    cancelled: countMatches(({ status }) => status === 'cancelled'),
  };
}
