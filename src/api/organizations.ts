import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

export function getMembershipsResource() {
  return createResource('/organizations');
}

export function getOrganizationResource(organizationId: string) {
  return createResource('/organizations/{organizationId}', { path: { organizationId } });
}

export function getCategoriesResource(organizationId: string) {
  return createResource('/organizations/{organizationId}/categories', { path: { organizationId } });
}

export function getInvitationsResource() {
  return createResource('/invitations');
}

export function getTimeZonesResource(language: Schemas['Language']) {
  return createResource('/time-zones', { query: { language } });
}

export function handOverMeeting(client: ApiClient, meetingId: string, participantId: string) {
  return client.request('post', '/meetings/{meetingId}/hand-over', {
    path: { meetingId },
    body: { participantId },
  });
}
