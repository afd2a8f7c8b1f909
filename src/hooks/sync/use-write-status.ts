import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { ApiError } from '@/api/api-error';
import { useSync } from '@/hooks/use-session';
import type { Mutation } from '@/sync/mutations';
import { getBlockedEntryIds, getWriteStatus, type WriteStatus } from '@/sync/queue-state';

export interface UnsavedWrite {
  readonly id: string;
  readonly mutation: Mutation;
  /** Undefined for a write that waits behind a rejected one. */
  readonly error: ApiError | undefined;
}

/** The status of a note, task, comment or participant. */
export function useWriteStatus(recordId: string): WriteStatus {
  return useStore(useSync().queue.store, (state) => getWriteStatus(state, recordId));
}

/** The queue, split into the writes that will be sent and the "Not saved" list. */
export function useQueuedWrites() {
  const state = useStore(useSync().queue.store);
  return useMemo(() => {
    const blockedIds = getBlockedEntryIds(state);
    const pendingWrites = state.entries.filter(({ id }) => !blockedIds.has(id));
    const unsavedWrites: UnsavedWrite[] = state.entries
      .filter(({ id }) => blockedIds.has(id))
      .map(({ id, mutation }) => ({ id, mutation, error: state.rejections[id] }));
    return { pendingWrites, unsavedWrites };
  }, [state]);
}
