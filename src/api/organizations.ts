import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

interface MemberPath {
  organizationId: string;
  userId: string;
}

export function getMembershipsResource() {
  return createResource('/organizations');
}

export function getOrganizationResource(organizationId: string) {
  return createResource('/organizations/{organizationId}', { path: { organizationId } });
}

export function getTimeZonesResource(language: Schemas['Language']) {
  return createResource('/time-zones', { query: { language } });
}

export function selectOrganization(client: ApiClient, organizationId: string) {
  return client.request('post', '/organizations/{organizationId}/select', {
    path: { organizationId },
  });
}

export function patchOrganization(
  client: ApiClient,
  organizationId: string,
  body: Schemas['OrganizationUpdate'],
) {
  return client.request('patch', '/organizations/{organizationId}', {
    path: { organizationId },
    body,
  });
}

export function endMembership(client: ApiClient, organizationId: string, successorId?: string) {
  return client.request('post', '/organizations/{organizationId}/leave', {
    path: { organizationId },
    body: { successorId },
  });
}

export function updateMember(client: ApiClient, path: MemberPath, role: Schemas['Role']) {
  return client.request('patch', '/organizations/{organizationId}/members/{userId}', {
    path,
    body: { role },
  });
}

export function deleteMember(client: ApiClient, path: MemberPath) {
  return client.request('delete', '/organizations/{organizationId}/members/{userId}', { path });
}
