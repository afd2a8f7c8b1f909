import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

export function getTemplatesResource() {
  return createResource('/templates');
}

export function putTemplate(client: ApiClient, { id, name, items }: Schemas['Template']) {
  return client.request('put', '/templates/{templateId}', {
    path: { templateId: id },
    body: { name, items: items.map(({ title, minutes }) => ({ title, minutes })) },
  });
}

export function deleteTemplate(client: ApiClient, templateId: string) {
  return client.request('delete', '/templates/{templateId}', { path: { templateId } });
}
