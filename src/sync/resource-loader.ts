import { createStore } from 'zustand';

import { ApiError, convertToApiError } from '@/api/api-error';
import { buildUrl } from '@/api/build-url';
import type { ApiClient } from '@/api/client';
import type { Resource } from '@/api/resource';
import type { Page } from '@/api/types';

import { getIdentity, reuseUnchanged } from './reuse-unchanged';
import type { Snapshot, SnapshotCache } from './snapshot-cache';

interface Read {
  readonly resource: Resource;
  readonly completion: Promise<void>;
}

export type ResourceLoader = ReturnType<typeof createResourceLoader>;

function isPage(data: unknown): data is Page<unknown> {
  return typeof data === 'object' && data !== null && 'nextCursor' in data;
}

/** Fetches resources into `cache`. A failed read resolves, and is reported in `errors`. */
export function createResourceLoader(client: ApiClient, cache: SnapshotCache) {
  /** The error of each resource's last read. */
  const errors = createStore<Readonly<Record<string, ApiError | undefined>>>(() => ({}));
  const reads = new Map<string, Read>();
  /** Keys whose read in flight began before a write, so that its response may lack the write. */
  const staleKeys = new Set<string>();
  /** The number of items that a read of each list must cover, once the user has scrolled it. */
  const minimumItemCounts = new Map<string, number>();
  /** The resources on screen; one element per observer. */
  const observers = new Set<{ readonly resource: Resource }>();
  let isStopped = false;

  function setError(key: string, error: ApiError | undefined): void {
    if (errors.getState()[key]?.code !== error?.code) errors.setState({ [key]: error });
  }

  function saveSnapshot({ resource, data, etag }: Snapshot): void {
    const previous = cache.store.getState()[resource.key];
    const snapshot = { resource, etag, data: reuseUnchanged(previous?.data, data) };
    const isUnchanged =
      previous?.resource.url === resource.url &&
      !previous.isPartial &&
      previous.data === snapshot.data &&
      previous.etag === etag;
    if (!isUnchanged) void cache.save(snapshot);
  }

  async function appendPages(snapshot: Snapshot): Promise<Snapshot> {
    const { resource, data } = snapshot;
    const minimumItemCount = minimumItemCounts.get(resource.key) ?? 0;
    if (!isPage(data) || !data.nextCursor || data.items.length >= minimumItemCount) return snapshot;

    const query = { ...resource.query, cursor: data.nextCursor };
    const url = buildUrl(resource.route, { path: resource.path, query });
    const page = (await client.fetchIfChanged(url, null))?.data;
    if (!isPage(page)) return snapshot;
    // A record that moved between the two requests can be on both pages.
    const itemsById = new Map(
      [...data.items, ...page.items].map((item, index) => [getIdentity(item, index), item]),
    );
    const pages = { ...data, items: [...itemsById.values()], nextCursor: page.nextCursor };
    return appendPages({ resource, data: pages, etag: null });
  }

  /** Resolves to null when the cached snapshot is current. */
  async function fetchSnapshot(resource: Resource): Promise<Snapshot | null> {
    const etag = cache.store.getState()[resource.key]?.etag ?? null;
    const response = await client.fetchIfChanged(resource.url, etag);
    return response && appendPages({ resource, ...response });
  }

  async function runRead(resource: Resource, fetch: () => Promise<Snapshot | null>): Promise<void> {
    const { key } = resource;
    const result = await fetch().catch(convertToApiError);
    if (staleKeys.delete(key) && !isStopped)
      return runRead(resource, () => fetchSnapshot(resource));
    reads.delete(key);
    if (isStopped) return;

    if (result instanceof ApiError) {
      if (result.status === 404) void cache.remove(key);
      setError(key, result);
    } else {
      if (result) saveSnapshot(result);
      setError(key, undefined);
    }
  }

  function startRead(resource: Resource, fetch: () => Promise<Snapshot | null>): Promise<void> {
    if (isStopped) return Promise.resolve();
    const read = reads.get(resource.key) ?? { resource, completion: runRead(resource, fetch) };
    reads.set(resource.key, read);
    cache.markUsed(resource.key);
    return read.completion;
  }

  /** Makes each matching read in flight discard its response and fetch again. */
  function restartReads(isMatch: (resource: Resource) => boolean): void {
    reads.forEach(({ resource }) => isMatch(resource) && staleKeys.add(resource.key));
  }

  /** Fetches the resource, or joins the read in flight. */
  function load(resource: Resource): Promise<void> {
    return startRead(resource, () => fetchSnapshot(resource));
  }

  /** Fetches the resource with a request that begins after this call. */
  function refetch(resource: Resource): Promise<void> {
    restartReads(({ key }) => key === resource.key);
    return load(resource);
  }

  async function loadNextPage(resource: Resource<Page<unknown>>): Promise<void> {
    await reads.get(resource.key)?.completion;
    const snapshot = cache.store.getState()[resource.key];
    if (!snapshot || !isPage(snapshot.data) || !snapshot.data.nextCursor) return;
    minimumItemCounts.set(resource.key, snapshot.data.items.length + 1);
    await startRead(resource, () => appendPages(snapshot));
  }

  /** Replaces the snapshot with the response of a write. */
  function replace<Data>(resource: Resource<Data>, data: NoInfer<Data>): void {
    if (isStopped) return;
    restartReads(({ key }) => key === resource.key);
    saveSnapshot({ resource, data, etag: null });
    setError(resource.key, undefined);
  }

  /** Loads the resource and includes it in `refetchObserved` until the result is called. */
  function observe(resource: Resource): () => void {
    const observer = { resource };
    observers.add(observer);
    void load(resource);
    return () => observers.delete(observer);
  }

  /** Refetches every resource on screen. */
  async function refetchObserved(): Promise<void> {
    const resources = [...observers].map(({ resource }) => resource);
    restartReads((read) => resources.some(({ key }) => key === read.key));
    await Promise.all(resources.map(load));
  }

  function stop(): void {
    isStopped = true;
  }

  return {
    errors,
    load,
    loadNextPage,
    refetch,
    refetchObserved,
    replace,
    observe,
    restartReads,
    stop,
  };
}
