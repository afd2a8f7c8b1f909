import type { TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { sortByFoldedText } from '@/utils/fold-text';
import { getDisplayName } from '@/utils/person';

import { isClosedStatus } from './filter-tasks';
import { listDistinctOwners } from './task-owners';

type Category = Schemas['Category'];
type TaskCounts = Schemas['TaskCounts'];

export type StatusFilter = NonNullable<TaskQuery['status']>;
export type CountFilter = 'active' | 'overdue' | 'inProgress' | 'done';

/** The Tasks tab's filters. They hold whole records, so that a chip has its label offline. */
export interface FilterSelection {
  readonly owner: Schemas['Person'] | null;
  readonly project: Category | null;
  readonly department: Category | null;
  readonly status: StatusFilter;
  readonly overdue: boolean;
}

export const DEFAULT_SELECTION: FilterSelection = {
  owner: null,
  project: null,
  department: null,
  status: 'active',
  overdue: false,
};

export function buildTaskFilters(selection: FilterSelection): Omit<TaskQuery, 'today'> {
  const { owner, project, department, status, overdue } = selection;
  return {
    ownerEmail: owner?.email,
    projectId: project?.id,
    departmentId: department?.id,
    status,
    overdue,
  };
}

export function isCountSelected({ status, overdue }: FilterSelection, count: CountFilter): boolean {
  if (count === 'overdue') return overdue;
  return count === 'active' ? status === 'active' && !overdue : status === count;
}

/** Lists exactly the tasks that `count` counts; a selected count returns to the active tasks. */
export function toggleCount(selection: FilterSelection, count: CountFilter): FilterSelection {
  const nextCount = isCountSelected(selection, count) ? 'active' : count;
  if (nextCount === 'overdue') return { ...selection, status: 'active', overdue: true };
  return { ...selection, status: nextCount, overdue: false };
}

/** Keeps the overdue filter, except with a closed status, which no overdue task has. */
export function selectStatus(selection: FilterSelection, status: StatusFilter): FilterSelection {
  return { ...selection, status, overdue: selection.overdue && !isClosedStatus(status) };
}

export function getEmptyListReason(
  { owner, project, department, status, overdue }: FilterSelection,
  counts: TaskCounts,
): 'noTasks' | 'noOpenTasks' | 'noMatches' {
  if (owner || project || department) return 'noMatches';
  if (counts.active + counts.done + counts.cancelled === 0) return 'noTasks';
  return status === 'active' && !overdue ? 'noOpenTasks' : 'noMatches';
}

function listDistinctCategories(categories: readonly (Category | null)[]): Category[] {
  const entries = categories.flatMap((category) =>
    category ? [[category.id, category] as const] : [],
  );
  return sortByFoldedText([...new Map(entries).values()], ({ name }) => name);
}

/** Adds the values of `tasks`, which may exist only in the queue, to the server's. `user` is first. */
export function mergeFilterOptions(
  user: Schemas['Person'],
  serverOptions: Schemas['TaskFilterOptions'] | undefined,
  tasks: readonly Schemas['Task'][],
): Schemas['TaskFilterOptions'] {
  const { owners = [], projects = [], departments = [] } = serverOptions ?? {};
  const otherOwners = listDistinctOwners([...owners, ...tasks.map(({ owner }) => owner)]);
  return {
    owners: listDistinctOwners([user, ...sortByFoldedText(otherOwners, getDisplayName)]),
    projects: listDistinctCategories([...tasks.map(({ project }) => project), ...projects]),
    departments: listDistinctCategories([
      ...tasks.map(({ department }) => department),
      ...departments,
    ]),
  };
}

/** Replaces the stored project and department with their current records, if still listed. */
export function refreshCategoryNames(
  selection: FilterSelection,
  { projects, departments }: Schemas['TaskFilterOptions'],
): FilterSelection {
  const { project, department } = selection;
  return {
    ...selection,
    project: projects.find(({ id }) => id === project?.id) ?? project,
    department: departments.find(({ id }) => id === department?.id) ?? department,
  };
}
