import type { ApiClient } from '@/api/client';

import { useStores } from './use-stores';

/** For writes that need a connection. Reads go through `useResource`. */
export function useApiClient(): ApiClient {
  return useStores().client;
}
