import { useEffect, useState } from 'react';

import { getSearchResource } from '@/api/search';
import type { Schemas } from '@/api/types';

import { usePaginatedResource } from './sync/use-resource';

const DEBOUNCE_MS = 200;

/** Searches once typing pauses. The previous results stay until the next ones have arrived. */
export function useSearch(query: string, kind: Schemas['SearchResultKind'] | undefined) {
  const [debouncedQuery, setDebouncedQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { data, ...request } = usePaginatedResource(
    debouncedQuery ? getSearchResource(debouncedQuery, kind) : null,
  );
  const [previousData, setPreviousData] = useState(data);
  if (data && data !== previousData) setPreviousData(data);
  // An empty page is not kept, since "No results" would be a false claim about the new query.
  const placeholderData =
    request.isLoading && previousData?.items.length ? previousData : undefined;

  return { ...request, searchedQuery: debouncedQuery, results: (data ?? placeholderData)?.items };
}
