import type { ApiError } from '@/api/api-error';

import { getChangedRecordIds, getRequiredRecordIds, type Mutation } from './mutations';

export interface QueueEntry {
  /** Also the request's `Idempotency-Key`. */
  readonly id: string;
  readonly sequence: number;
  readonly mutation: Mutation;
}

export interface QueueState {
  /** Every unacknowledged write, oldest first. */
  readonly entries: readonly QueueEntry[];
  /** The server's refusal, by entry id. */
  readonly rejections: Readonly<Record<string, ApiError>>;
}

export type WriteStatus = 'saved' | 'pending' | 'notSaved';

/** The rejected entries and the later entries that wait behind them: the "Not saved" list. */
export function getBlockedEntryIds({ entries, rejections }: QueueState): Set<string> {
  const blockedEntryIds = new Set<string>();
  const blockedRecordIds = new Set<string>();
  for (const { id, mutation } of entries) {
    const isWaiting = getRequiredRecordIds(mutation).some((recordId) =>
      blockedRecordIds.has(recordId),
    );
    if (id in rejections || isWaiting) {
      blockedEntryIds.add(id);
      getChangedRecordIds(mutation).forEach((recordId) => blockedRecordIds.add(recordId));
    }
  }
  return blockedEntryIds;
}

// Every row on screen asks for its status, so the map is computed once per state.
const statusesByState = new WeakMap<QueueState, Map<string, WriteStatus>>();

function computeStatuses(state: QueueState): Map<string, WriteStatus> {
  const blockedIds = getBlockedEntryIds(state);
  return new Map(
    state.entries.flatMap(({ id, mutation }) => {
      const status: WriteStatus = blockedIds.has(id) ? 'notSaved' : 'pending';
      return getChangedRecordIds(mutation).map((recordId) => [recordId, status] as const);
    }),
  );
}

export function getWriteStatus(state: QueueState, recordId: string): WriteStatus {
  const statuses = statusesByState.get(state) ?? computeStatuses(state);
  statusesByState.set(state, statuses);
  return statuses.get(recordId) ?? 'saved';
}
