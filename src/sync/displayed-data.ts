import type { Resource } from '@/api/resource';

import { applyMutation } from './apply-mutation';
import type { Sync } from './create-sync';
import type { QueueEntry } from './queue-state';
import type { Snapshot } from './snapshot-cache';

/** Returns undefined when an entry deletes the snapshot's record. */
export function applyEntries<Data>(
  snapshot: Snapshot<Data>,
  entries: readonly QueueEntry[],
): Data | undefined {
  const result = entries.reduce<Snapshot | null>(
    (current, { mutation }) => current && applyMutation(current, mutation),
    snapshot,
  );
  // `applyMutation` preserves the type of a snapshot's data.
  return result?.data as Data | undefined;
}

/** The resource's snapshot with every queued write applied. Equal inputs give the same object. */
export function getDisplayedData<Data>(
  { cache, queue }: Sync,
  resource: Resource<Data>,
): Data | undefined {
  // The snapshot under a resource's key holds that resource's response.
  const snapshot = cache.store.getState()[resource.key] as Snapshot<Data> | undefined;
  return snapshot && applyEntries(snapshot, queue.store.getState().entries);
}
