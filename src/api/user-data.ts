import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

export function getExportResource() {
  return createResource('/me/export');
}

export function getDeletionPreviewResource() {
  return createResource('/me/deletion', { isTransient: true });
}

export function deleteAccount(client: ApiClient, body: Schemas['AccountDeletion']) {
  return client.request('post', '/me/deletion', { body });
}
