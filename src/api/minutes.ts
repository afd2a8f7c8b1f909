import type { ApiClient } from './client';
import { createResource } from './resource';

export function getMinutesResource(meetingId: string) {
  return createResource('/meetings/{meetingId}/minutes', { path: { meetingId } });
}

export function getMinutesVersionResource(versionId: string) {
  return createResource('/minutes-versions/{versionId}', { path: { versionId } });
}

export function getApprovalResource(meetingId: string) {
  return createResource('/meetings/{meetingId}/approval', { path: { meetingId } });
}

export function finishMeeting(client: ApiClient, meetingId: string) {
  return client.request('post', '/meetings/{meetingId}/finish', { path: { meetingId } });
}

export function updateSummary(client: ApiClient, meetingId: string, summary: string) {
  const path = { meetingId };
  return client.request('patch', '/meetings/{meetingId}/minutes', { path, body: { summary } });
}

export function resetSummary(client: ApiClient, meetingId: string) {
  return client.request('delete', '/meetings/{meetingId}/minutes/summary', { path: { meetingId } });
}

export function sendMinutes(client: ApiClient, meetingId: string, fingerprint: string) {
  const options = { path: { meetingId }, body: { fingerprint } };
  return client.request('post', '/meetings/{meetingId}/minutes/send', options);
}

export function fetchMinutesPrintout(client: ApiClient, meetingId: string) {
  return client.request('get', '/meetings/{meetingId}/minutes/printout', { path: { meetingId } });
}

export function fetchVersionPrintout(client: ApiClient, versionId: string) {
  return client.request('get', '/minutes-versions/{versionId}/printout', { path: { versionId } });
}

/** `meetingId` is the follow-up that approves them. */
export function approvePreviousMinutes(client: ApiClient, meetingId: string, fingerprint: string) {
  const options = { path: { meetingId }, body: { fingerprint } };
  return client.request('post', '/meetings/{meetingId}/approval', options);
}

export function setPreviousMinutesShared(client: ApiClient, meetingId: string, isShared: boolean) {
  const options = { path: { meetingId } };
  return isShared
    ? client.request('put', '/meetings/{meetingId}/approval/sharing', options)
    : client.request('delete', '/meetings/{meetingId}/approval/sharing', options);
}
