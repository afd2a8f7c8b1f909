import type { ApiClient } from './client';
import { createResource } from './resource';

export function getInvitationsResource() {
  return createResource('/invitations');
}

export function createInvitation(client: ApiClient, organizationId: string, email: string) {
  return client.request('post', '/organizations/{organizationId}/invitations', {
    path: { organizationId },
    body: { email },
  });
}

export function deleteInvitation(client: ApiClient, organizationId: string, invitationId: string) {
  return client.request('delete', '/organizations/{organizationId}/invitations/{invitationId}', {
    path: { organizationId, invitationId },
  });
}

export function acceptInvitation(client: ApiClient, invitationId: string) {
  return client.request('post', '/invitations/{invitationId}/accept', { path: { invitationId } });
}

export function declineInvitation(client: ApiClient, invitationId: string) {
  return client.request('post', '/invitations/{invitationId}/decline', { path: { invitationId } });
}
