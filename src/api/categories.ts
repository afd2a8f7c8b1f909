import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

interface CategoryPath {
  organizationId: string;
  categoryId: string;
}

export function getCategoriesResource(organizationId: string) {
  return createResource('/organizations/{organizationId}/categories', { path: { organizationId } });
}

export function createCategory(
  client: ApiClient,
  organizationId: string,
  body: Schemas['CategoryCreate'],
) {
  return client.request('post', '/organizations/{organizationId}/categories', {
    path: { organizationId },
    body,
  });
}

export function renameCategory(client: ApiClient, path: CategoryPath, name: string) {
  return client.request('patch', '/organizations/{organizationId}/categories/{categoryId}', {
    path,
    body: { name },
  });
}

export function deleteCategory(client: ApiClient, path: CategoryPath) {
  return client.request('delete', '/organizations/{organizationId}/categories/{categoryId}', {
    path,
  });
}

export function fetchCategoryUsage(client: ApiClient, path: CategoryPath) {
  return client.request('get', '/organizations/{organizationId}/categories/{categoryId}/usage', {
    path,
  });
}
