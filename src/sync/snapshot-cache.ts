import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { Resource } from '@/api/resource';

import { getKeyPrefix, readKeys, removeForeignSnapshots } from './storage-keys';

// Android allows 2 MB per key and 6 MB in total; the remainder is reserved for the write queue.
const MAX_SNAPSHOT_BYTES = 1_000_000;
const MAX_TOTAL_BYTES = 3_000_000;

export interface Snapshot<Data = unknown> {
  readonly resource: Resource;
  readonly data: Data;
  /** Null when `data` is not exactly what the server sent. */
  readonly etag: string | null;
  /** Set when `data` was assembled from other snapshots instead of being fetched. */
  readonly isPartial?: boolean;
}

export type SnapshotsByKey = Readonly<Record<string, Snapshot>>;

export type SnapshotCache = ReturnType<typeof createSnapshotCache>;

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** One user's snapshots. Each can be fetched again, so a storage failure here loses no data. */
export function createSnapshotCache(userId: string) {
  const keyPrefix = getKeyPrefix(userId, 'snapshot');
  const store = createStore<SnapshotsByKey>(() => ({}));
  /** The size of each stored snapshot by key, least recently used first. */
  const storedBytes = new Map<string, number>();

  async function restore(): Promise<void> {
    await removeForeignSnapshots(userId);
    const records = (await readKeys(keyPrefix)).map(({ name, json }) => {
      const record: { snapshot: Snapshot; storedAt: number } = JSON.parse(json);
      return { ...record, key: name, byteCount: countBytes(json) };
    });
    records.sort((first, second) => first.storedAt - second.storedAt);
    records.forEach(({ key, byteCount }) => storedBytes.set(key, byteCount));
    store.setState(Object.fromEntries(records.map(({ key, snapshot }) => [key, snapshot])));
  }

  function markUsed(key: string): void {
    const byteCount = storedBytes.get(key);
    if (byteCount === undefined) return;
    storedBytes.delete(key);
    storedBytes.set(key, byteCount);
  }

  async function removeStored(key: string): Promise<void> {
    if (!storedBytes.delete(key)) return;
    await AsyncStorage.removeItem(keyPrefix + key).catch(() => undefined);
  }

  function evictLeastRecentlyUsed(): void {
    let totalBytes = [...storedBytes.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    for (const [key, byteCount] of storedBytes) {
      if (totalBytes <= MAX_TOTAL_BYTES) return;
      totalBytes -= byteCount;
      void removeStored(key);
    }
  }

  /** Replaces the snapshot in memory synchronously, then in storage. */
  async function save(snapshot: Snapshot): Promise<void> {
    const { key, isTransient } = snapshot.resource;
    store.setState({ [key]: snapshot });
    if (isTransient) return;

    const json = JSON.stringify({ snapshot, storedAt: Date.now() });
    const byteCount = countBytes(json);
    // An older stored version would lack acknowledged writes, so it is removed, not kept.
    if (byteCount > MAX_SNAPSHOT_BYTES) return removeStored(key);
    storedBytes.set(key, byteCount);
    markUsed(key);
    evictLeastRecentlyUsed();
    await AsyncStorage.setItem(keyPrefix + key, json).catch(() => removeStored(key));
  }

  function remove(key: string): Promise<void> {
    store.setState(({ [key]: _removed, ...others }) => others, true);
    return removeStored(key);
  }

  return { store, restore, save, remove, markUsed };
}
