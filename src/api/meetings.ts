import { toLocalDate, type CalendarDate } from '@/utils/calendar-date';

import type { ApiClient } from './client';
import { createResource } from './resource';
import type { Schemas } from './types';

/** The lists of the Meetings tab. */
export const LIST_SCOPES = ['upcoming', 'past', 'drafts'] as const;

export function getMeetingResource(meetingId: string) {
  return createResource('/meetings/{meetingId}', { path: { meetingId } });
}

export function getMeetingListResource(scope: Schemas['MeetingScope'], today: CalendarDate) {
  const dayStart = toLocalDate(today).toISOString();
  return createResource('/meetings', { query: { scope, dayStart } });
}

export function getContactsResource() {
  return createResource('/contacts');
}

export function getImportedMeetingsResource() {
  return createResource('/imported-meetings');
}

export function fetchMeeting(client: ApiClient, meetingId: string) {
  return client.request('get', '/meetings/{meetingId}', { path: { meetingId } });
}

export function createMeeting(client: ApiClient, body: Schemas['MeetingCreate']) {
  return client.request('post', '/meetings', { body });
}

export function updateMeeting(
  client: ApiClient,
  meetingId: string,
  body: Schemas['MeetingUpdate'],
) {
  return client.request('patch', '/meetings/{meetingId}', { path: { meetingId }, body });
}

export function cancelMeeting(client: ApiClient, meetingId: string) {
  return client.request('post', '/meetings/{meetingId}/cancel', { path: { meetingId } });
}

export function restoreMeeting(client: ApiClient, meetingId: string) {
  return client.request('post', '/meetings/{meetingId}/restore', { path: { meetingId } });
}

export function deleteMeeting(client: ApiClient, meetingId: string) {
  return client.request('delete', '/meetings/{meetingId}', { path: { meetingId } });
}

export function handOverMeeting(client: ApiClient, meetingId: string, participantId: string) {
  return client.request('post', '/meetings/{meetingId}/hand-over', {
    path: { meetingId },
    body: { participantId },
  });
}

export function carryNewerTasks(client: ApiClient, meetingId: string) {
  return client.request('post', '/meetings/{meetingId}/carried-tasks', { path: { meetingId } });
}

export function updateParticipant(
  client: ApiClient,
  path: { meetingId: string; participantId: string },
  body: Schemas['ParticipantUpdate'],
) {
  return client.request('patch', '/meetings/{meetingId}/participants/{participantId}', {
    path,
    body,
  });
}
