import type { ApiClient } from '@/api/client';

import { applyMutation, isChangedByMutations } from './apply-mutation';
import { createPartialTaskSnapshot } from './known-tasks';
import type { QueueEntry } from './queue-state';
import { createResourceLoader } from './resource-loader';
import { sendMutation } from './send-mutation';
import { createSnapshotCache } from './snapshot-cache';
import { createWriteQueue } from './write-queue';

export type Sync = ReturnType<typeof createSync>;

/** Connects one user's snapshot cache, resource loader and write queue. */
export function createSync(userId: string, client: ApiClient) {
  const cache = createSnapshotCache(userId);
  const loader = createResourceLoader(client, cache);
  const queue = createWriteQueue({
    userId,
    send: ({ id, mutation }) => sendMutation(client, mutation, id),
    onAcknowledged: applyToSnapshots,
    onFlushed: () => void loader.refetchObserved(),
  });

  function applyToSnapshots({ mutation }: QueueEntry): Promise<unknown> {
    loader.restartReads(isChangedByMutations);
    const cached = cache.store.getState();
    // A task or comment that no snapshot holds yet would disappear with its entry.
    const isNewContent = mutation.type === 'createTask' || mutation.type === 'createComment';
    const partial = isNewContent && createPartialTaskSnapshot(mutation.task.record);
    const snapshots = partial ? { [partial.resource.key]: partial, ...cached } : cached;

    return Promise.all(
      Object.entries(snapshots).map(([key, snapshot]) => {
        const changed = applyMutation(snapshot, mutation);
        if (changed === cached[key]) return undefined;
        return changed ? cache.save(changed) : cache.remove(key);
      }),
    );
  }

  async function restore(): Promise<void> {
    // Snapshots can be fetched again, so unreadable ones must not block the queue.
    await Promise.all([queue.restore(), cache.restore().catch(() => undefined)]);
  }

  function stop(): void {
    queue.stop();
    loader.stop();
  }

  return { cache, loader, queue, restore, stop };
}
