import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { convertToApiError, type ApiError } from '@/api/api-error';

import type { Mutation } from './mutations';
import { getBlockedEntryIds, type QueueEntry, type QueueState } from './queue-state';
import { getKeyPrefix, readKeys, throwStorageError } from './storage-keys';

const RETRYABLE_STATUSES = [401, 408, 429, 502, 503, 504];
const MAX_SERVER_ERROR_COUNT = 5;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

interface WriteQueueOptions {
  readonly userId: string;
  readonly send: (entry: QueueEntry) => Promise<unknown>;
  /** Applies the entry to the snapshots synchronously, and resolves when they are stored. */
  readonly onAcknowledged: (entry: QueueEntry) => Promise<unknown>;
  /** Called after a flush in which the server acknowledged at least one entry. */
  readonly onFlushed: () => void;
}

/** One user's writes. An entry leaves only when the server acknowledges it or the user discards it. */
export function createWriteQueue({ userId, send, onAcknowledged, onFlushed }: WriteQueueOptions) {
  const keyPrefix = getKeyPrefix(userId, 'queue');
  const store = createStore<QueueState>(() => ({ entries: [], rejections: {} }));
  /** The storage write of each entry that is displayed but not stored yet. */
  const storageWrites = new Map<string, Promise<void>>();
  const serverErrorCounts = new Map<string, number>();
  let lastSequence = 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let activeFlush: Promise<void> | null = null;
  let isStopped = false;

  async function restore(): Promise<void> {
    const entries = (await readKeys(keyPrefix)).map(({ json }): QueueEntry => JSON.parse(json));
    entries.sort((first, second) => first.sequence - second.sequence);
    lastSequence = entries.at(-1)?.sequence ?? 0;
    store.setState({ entries });
  }

  function removeFromMemory(entryId: string): void {
    serverErrorCounts.delete(entryId);
    store.setState(({ entries, rejections: { [entryId]: _removed, ...rejections } }) => ({
      entries: entries.filter(({ id }) => id !== entryId),
      rejections,
    }));
  }

  /** Displays the mutation at once. Resolves when it is stored; rejects when storage fails. */
  async function enqueue(mutation: Mutation): Promise<void> {
    if (isStopped) throw new Error(`The write queue of userId=${userId} is stopped`);
    lastSequence += 1;
    const entry = { id: randomUUID(), sequence: lastSequence, mutation };
    const storageWrite = AsyncStorage.setItem(keyPrefix + entry.id, JSON.stringify(entry))
      .catch((error: unknown) => {
        removeFromMemory(entry.id);
        throwStorageError(error);
      })
      .finally(() => storageWrites.delete(entry.id));
    storageWrites.set(entry.id, storageWrite);
    store.setState(({ entries }) => ({ entries: [...entries, entry] }));
    await storageWrite;
    if (retryTimer === undefined) void flush();
  }

  async function acknowledgeEntry(entry: QueueEntry): Promise<void> {
    // Both stores change in one tick, so the entry is never displayed twice or not at all.
    const snapshotWrites = onAcknowledged(entry);
    removeFromMemory(entry.id);
    await snapshotWrites;
    // If removal fails, the entry is sent again after a restart and the server ignores the repeat.
    await AsyncStorage.removeItem(keyPrefix + entry.id).catch(() => undefined);
  }

  function isRetryable(entry: QueueEntry, { status }: ApiError): boolean {
    if (status === null || RETRYABLE_STATUSES.includes(status)) {
      serverErrorCounts.delete(entry.id);
      return true;
    }
    if (status < 500) return false;
    const serverErrorCount = (serverErrorCounts.get(entry.id) ?? 0) + 1;
    serverErrorCounts.set(entry.id, serverErrorCount);
    return serverErrorCount < MAX_SERVER_ERROR_COUNT;
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => void flush(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function getNextEntry(): QueueEntry | undefined {
    const state = store.getState();
    const blockedIds = getBlockedEntryIds(state);
    return state.entries.find(({ id }) => !blockedIds.has(id));
  }

  async function sendEntries(): Promise<void> {
    let hasAcknowledged = false;
    for (let entry = getNextEntry(); entry && !isStopped; entry = getNextEntry()) {
      const storageWrite = storageWrites.get(entry.id);
      if (storageWrite) {
        await Promise.allSettled([storageWrite]);
        continue;
      }

      const error = await send(entry).then(() => null, convertToApiError);
      if (isStopped) return;
      if (error && isRetryable(entry, error)) {
        scheduleRetry();
        break;
      }
      retryDelayMs = MIN_RETRY_DELAY_MS;
      if (error) {
        store.setState({ rejections: { ...store.getState().rejections, [entry.id]: error } });
      } else {
        await acknowledgeEntry(entry);
        hasAcknowledged = true;
      }
    }
    // Cleared in the same tick as the last `getNextEntry`, so a later entry starts a new flush.
    activeFlush = null;
    if (hasAcknowledged) onFlushed();
  }

  /** Sends entries in order until none is sendable or one needs a retry. Calls share one run. */
  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    activeFlush ??= Promise.resolve().then(sendEntries);
    return activeFlush;
  }

  /** Sends a rejected entry again. */
  function retry(entryId: string): Promise<void> {
    serverErrorCounts.delete(entryId);
    store.setState(({ rejections: { [entryId]: _removed, ...rejections } }) => ({ rejections }));
    return flush();
  }

  /** Deletes an entry that is not saved. Rejects, and keeps it, when storage fails. */
  async function discard(entryId: string): Promise<void> {
    await AsyncStorage.removeItem(keyPrefix + entryId).catch(throwStorageError);
    removeFromMemory(entryId);
    void flush();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { store, restore, enqueue, flush, retry, discard, stop };
}
