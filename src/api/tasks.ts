import type { ApiClient } from './client';
import { createResource } from './resource';
import type { RequestParameters } from './types';

export type TaskQuery = Omit<RequestParameters<'get', '/tasks'>['query'], 'cursor' | 'limit'>;

export function getTaskResource(taskId: string) {
  return createResource('/tasks/{taskId}', { path: { taskId } });
}

export function getTaskListResource(query: TaskQuery) {
  // `overdue=false` is the default, and would give the same list a second snapshot.
  return createResource('/tasks', { query: { ...query, overdue: query.overdue || undefined } });
}

export function getTaskFilterOptionsResource() {
  return createResource('/task-filter-options');
}

export function exportTasks(
  client: ApiClient,
  query: RequestParameters<'get', '/task-export'>['query'],
) {
  return client.request('get', '/task-export', { query, responseType: 'text' });
}
