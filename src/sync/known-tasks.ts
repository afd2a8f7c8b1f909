// Assembles task screens from other snapshots, for when their own was never fetched.
import { getTaskListResource, getTaskResource, type TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { countTasks, filterTasks } from '@/utils/tasks/filter-tasks';

import type { Snapshot } from './snapshot-cache';

type Task = Schemas['Task'];

// The casts hold because a snapshot's data is the response of its resource's route.
function listSnapshotTasks({ resource, data }: Snapshot): Task[] {
  switch (resource.route) {
    case '/meetings/{meetingId}':
      return (data as Schemas['Meeting']).tasks;
    case '/tasks/{taskId}':
      return [data as Task];
    case '/tasks':
      return (data as Schemas['TaskPage']).items;
    default:
      return [];
  }
}

/** The most recently updated version of every task in `snapshots`. */
export function listKnownTasks(snapshots: readonly Snapshot[]): Task[] {
  const tasksById = new Map<string, Task>();
  for (const task of snapshots.flatMap(listSnapshotTasks)) {
    const known = tasksById.get(task.id);
    if (!known || known.updatedAt < task.updatedAt) tasksById.set(task.id, task);
  }
  return [...tasksById.values()];
}

export function createPartialTaskSnapshot(task: Task): Snapshot<Schemas['TaskDetail']> {
  const data = { comments: [], ...task };
  return { resource: getTaskResource(task.id), data, etag: null, isPartial: true };
}

export function createPartialTaskListSnapshot(
  tasks: readonly Task[],
  query: TaskQuery,
): Snapshot<Schemas['TaskPage']> {
  const data = {
    items: filterTasks(tasks, query),
    counts: countTasks(tasks, query),
    nextCursor: null,
  };
  return { resource: getTaskListResource(query), data, etag: null, isPartial: true };
}
