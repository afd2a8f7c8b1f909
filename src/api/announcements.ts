import type { ApiClient } from './client';

const ANNOUNCEMENT_ROUTES = {
  agenda: '/meetings/{meetingId}/agenda/send',
  meetingChange: '/meetings/{meetingId}/change-notice',
} as const;

export type AnnouncementKind = keyof typeof ANNOUNCEMENT_ROUTES;

export function sendAnnouncement(
  client: ApiClient,
  meetingId: string,
  kind: AnnouncementKind,
  batchId: string,
) {
  const options = { path: { meetingId }, body: { batchId } };
  return client.request('post', ANNOUNCEMENT_ROUTES[kind], options);
}

export function fetchAgendaPrintout(client: ApiClient, meetingId: string) {
  return client.request('get', '/meetings/{meetingId}/agenda/printout', { path: { meetingId } });
}

export function fetchAgendaMailDraft(client: ApiClient, meetingId: string) {
  return client.request('get', '/meetings/{meetingId}/agenda/mail-draft', { path: { meetingId } });
}

export function markAgendaSent(client: ApiClient, meetingId: string) {
  return client.request('post', '/meetings/{meetingId}/agenda/mark-sent', { path: { meetingId } });
}
