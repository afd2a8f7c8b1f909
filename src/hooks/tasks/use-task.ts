import { useMemo } from 'react';
import { useStore } from 'zustand';

import { ApiError } from '@/api/api-error';
import { getTaskListResource, getTaskResource, type TaskQuery } from '@/api/tasks';
import type { Schemas } from '@/api/types';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import {
  usePaginatedResource,
  useResource,
  type PaginatedResult,
  type ResourceResult,
} from '@/hooks/sync/use-resource';
import { useToday } from '@/hooks/use-now';
import { useSync } from '@/hooks/use-session';
import { applyEntries } from '@/sync/displayed-data';
import {
  createPartialTaskListSnapshot,
  createPartialTaskSnapshot,
  listKnownTasks,
} from '@/sync/known-tasks';

export type TaskFilters = Omit<TaskQuery, 'today'>;

interface Completeness {
  /** `data` was assembled from other cached records, so comments or tasks may be missing. */
  readonly isPartial: boolean;
}

const DELETED_ERROR = new ApiError({
  code: 'not_found',
  message: 'A queued write deletes the task',
});

/** The cached tasks and the queue; null, with no re-render on their changes, unless `isNeeded`. */
function useLocalState(isNeeded: boolean) {
  const { cache, queue } = useSync();
  const snapshots = useStore(cache.store, (state) => (isNeeded ? state : null));
  const entries = useStore(queue.store, (state) => (isNeeded ? state.entries : null));
  return useMemo(
    () => snapshots && entries && { tasks: listKnownTasks(Object.values(snapshots)), entries },
    [snapshots, entries],
  );
}

/** Also opens a task that exists only in the queue, or only in a cached meeting or list. */
export function useTask(
  taskId: string,
  pollIntervalMs?: number,
): ResourceResult<Schemas['TaskDetail']> & Completeness {
  const resource = getTaskResource(taskId);
  const result = useResource(resource, pollIntervalMs);
  const isPartial = useStore(useSync().cache.store, (state) => state[resource.key]?.isPartial);
  const localState = useLocalState(result.data === undefined);
  const isNotFound = result.error?.status === 404;

  const fallback = useMemo(() => {
    const change = localState?.entries.find(({ mutation }) => mutation.task?.record.id === taskId)
      ?.mutation.task;
    if (!localState || (isNotFound && change?.operation !== 'create')) return undefined;
    const task = localState.tasks.find(({ id }) => id === taskId) ?? change?.record;
    return task && { data: applyEntries(createPartialTaskSnapshot(task), localState.entries) };
  }, [localState, taskId, isNotFound]);

  if (fallback && !fallback.data) {
    return { ...result, error: DELETED_ERROR, isLoading: false, isPartial: false };
  }
  const data = result.data ?? fallback?.data;
  return {
    ...result,
    data,
    // A 404 for a displayed task predates the acknowledgement of its creation.
    error: data && isNotFound ? undefined : result.error,
    isLoading: result.isLoading && !data,
    isPartial: Boolean(isPartial || fallback),
  };
}

/** Offline, a combination of filters that was never fetched is applied to the cached tasks. */
export function useTaskList(
  filters: TaskFilters,
): PaginatedResult<Schemas['TaskPage']> & Completeness {
  const { ownerEmail, projectId, departmentId, status, overdue } = filters;
  const today = useToday();
  const query = useMemo(
    () => ({ ownerEmail, projectId, departmentId, status, overdue, today }),
    [ownerEmail, projectId, departmentId, status, overdue, today],
  );
  const result = usePaginatedResource(getTaskListResource(query));
  const isOnline = useIsOnline();
  const hasNoResponse = !isOnline || result.error?.status === null;
  const localState = useLocalState(result.data === undefined && hasNoResponse);
  const data = useMemo(
    () =>
      localState &&
      applyEntries(createPartialTaskListSnapshot(localState.tasks, query), localState.entries),
    [localState, query],
  );
  return data
    ? { ...result, data, isLoading: false, isPartial: true }
    : { ...result, isPartial: false };
}
