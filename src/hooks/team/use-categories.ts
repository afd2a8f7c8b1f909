import {
  createCategory,
  deleteCategory,
  fetchCategoryUsage,
  getCategoriesResource,
  renameCategory,
} from '@/api/categories';
import type { Schemas } from '@/api/types';
import { useResource, useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';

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

  return {
    categories: data?.[`${kind}s`],
    canEdit: data?.canEdit ?? false,
    error,
    refresh,
    createCategory: (name: string) =>
      refetchAfter(createCategory(client, organizationId, { kind, name })),
    renameCategory: (categoryId: string, name: string) =>
      refetchAfter(renameCategory(client, { organizationId, categoryId }, name)),
    deleteCategory: (categoryId: string) =>
      refetchAfter(deleteCategory(client, { organizationId, categoryId })),
    fetchUsage: (categoryId: string) => fetchCategoryUsage(client, { organizationId, categoryId }),
  };
}
