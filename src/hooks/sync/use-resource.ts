import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { ApiError } from '@/api/api-error';
import type { Resource } from '@/api/resource';
import type { Page } from '@/api/types';
import { useSync } from '@/hooks/use-session';
import { useStores } from '@/hooks/use-stores';
import type { Sync } from '@/sync/create-sync';
import { getDisplayedData } from '@/sync/displayed-data';
import type { ResourceLoader } from '@/sync/resource-loader';

export interface ResourceResult<Data> {
  /** The snapshot with the queued writes applied. */
  readonly data: Data | undefined;
  /** The last read's failure. `data` stays available, except after a 404. */
  readonly error: ApiError | undefined;
  /** True until there is either `data` or `error`. */
  readonly isLoading: boolean;
  readonly refresh: () => Promise<void>;
}

export interface PaginatedResult<Data> extends ResourceResult<Data> {
  readonly hasMore: boolean;
  readonly isLoadingMore: boolean;
  /** Appends the next page to `data.items`; does nothing after the last page. */
  readonly loadMore: () => Promise<void>;
}

/** Returns the same object for as long as the URL is the same. */
function useStableResource<Data>(resource: Resource<Data> | null): Resource<Data> | null {
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the URL determines every other field
  return useMemo(() => resource, [resource?.url]);
}

/** Subscribes to a value derived from the snapshots and the queue; it must be referentially stable. */
export function useSyncSelector<Selection>(selector: (sync: Sync) => Selection): Selection {
  const sync = useSync();
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = [sync.cache.store, sync.queue.store, sync.loader.errors];
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [sync],
  );
  return useSyncExternalStore(subscribe, () => selector(sync));
}

/**
 * Shows the resource's snapshot, and fetches it on focus, on reconnect and every `pollIntervalMs`
 * while the screen is focused and the app is in the foreground. A null resource fetches nothing.
 */
export function useResource<Data>(
  requestedResource: Resource<Data> | null,
  pollIntervalMs?: number,
): ResourceResult<Data> {
  const resource = useStableResource(requestedResource);
  const { connectivity } = useStores();
  const { loader } = useSync();
  const data = useSyncSelector((sync) => (resource ? getDisplayedData(sync, resource) : undefined));
  const error = useStore(loader.errors, (errors) => (resource ? errors[resource.key] : undefined));

  useFocusEffect(
    useCallback(() => (resource ? loader.observe(resource) : undefined), [loader, resource]),
  );
  useFocusEffect(
    useCallback(() => {
      if (!resource || !pollIntervalMs) return undefined;
      const timer = setInterval(() => {
        const { isForeground, isNetworkConnected } = connectivity.getState();
        if (isForeground && isNetworkConnected) void loader.load(resource);
      }, pollIntervalMs);
      return () => clearInterval(timer);
    }, [connectivity, loader, resource, pollIntervalMs]),
  );

  const refresh = useCallback(async () => {
    if (resource) await loader.refetch(resource);
  }, [loader, resource]);
  const isLoading = resource !== null && data === undefined && error === undefined;
  return { data, error, isLoading, refresh };
}

/** `useResource` for a list. `data.items` holds every loaded page, and a refetch covers them all. */
export function usePaginatedResource<Data extends Page<unknown>>(
  requestedResource: Resource<Data> | null,
): PaginatedResult<Data> {
  const resource = useStableResource(requestedResource);
  const { loader } = useSync();
  const result = useResource(resource);
  const hasMore = Boolean(result.data?.nextCursor);
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const loadMore = useCallback(async () => {
    if (!resource || !hasMore || isLoadingMore) return;
    setIsLoadingMore(true);
    await loader.loadNextPage(resource);
    setIsLoadingMore(false);
  }, [loader, resource, hasMore, isLoadingMore]);
  return { ...result, hasMore, isLoadingMore, loadMore };
}

/** Updates snapshots after a write that bypasses the queue. */
export function useSnapshots(): Pick<ResourceLoader, 'replace' | 'refetch' | 'refetchObserved'> {
  return useSync().loader;
}
