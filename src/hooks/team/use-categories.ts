import { getCategoriesResource } from '@/api/organizations';
import type { Schemas } from '@/api/types';
import { useResource, useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

type Category = Schemas['Category'];

const CATEGORY_ROUTE = '/organizations/{organizationId}/categories/{categoryId}';

/** An organization's projects or departments, available offline once loaded. Writes need a connection. */
export function useCategories(kind: Schemas['CategoryKind'], organizationId: string) {
  const client = useApiClient();
  const { refetch } = useSnapshots();
  const resource = getCategoriesResource(organizationId);
  const { data, error, refresh } = useResource(resource);

  /** Also refetches after a refusal, which means that a teammate has changed the list. */
  function refetchAfter<Result>(request: Promise<Result>): Promise<Result> {
    return request.finally(() => refetch(resource));
  }

  function createCategory(name: string): Promise<Category> {
    const options = { path: { organizationId }, body: { kind, name } };
    return refetchAfter(
      client.request('post', '/organizations/{organizationId}/categories', options),
    );
  }

  function renameCategory(categoryId: string, name: string): Promise<void> {
    const options = { path: { organizationId, categoryId }, body: { name } };
    return refetchAfter(client.request('patch', CATEGORY_ROUTE, options));
  }

  function deleteCategory(categoryId: string): Promise<void> {
    const options = { path: { organizationId, categoryId } };
    return refetchAfter(client.request('delete', CATEGORY_ROUTE, options));
  }

  function fetchUsage(categoryId: string) {
    const options = { path: { organizationId, categoryId } };
    return client.request('get', `${CATEGORY_ROUTE}/usage`, options);
  }

  return {
    categories: data?.[`${kind}s`],
    canEdit: data?.canEdit ?? false,
    error,
    refresh,
    createCategory,
    renameCategory,
    deleteCategory,
    fetchUsage,
  };
}
