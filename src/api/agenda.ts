import type { AgendaChange } from '@/utils/agenda/agenda-changes';

import type { ApiClient } from './client';
import type { Schemas } from './types';

interface ProposalPath {
  readonly meetingId: string;
  readonly proposalId: string;
}

export function sendAgendaChange(client: ApiClient, meetingId: string, change: AgendaChange) {
  switch (change.type) {
    case 'add':
      return client.request('post', '/meetings/{meetingId}/agenda-items', {
        path: { meetingId },
        body: { items: [...change.items] },
      });
    case 'update':
      return client.request('patch', '/meetings/{meetingId}/agenda-items/{itemId}', {
        path: { meetingId, itemId: change.itemId },
        body: change.fields,
      });
    case 'move':
      return client.request('post', '/meetings/{meetingId}/agenda-items/{itemId}/move', {
        path: { meetingId, itemId: change.itemId },
        body: { afterItemId: change.afterItemId },
      });
    case 'delete':
      return client.request('delete', '/meetings/{meetingId}/agenda-items/{itemId}', {
        path: { meetingId, itemId: change.itemId },
      });
  }
}

export function addProposal(
  client: ApiClient,
  meetingId: string,
  body: Schemas['AgendaProposalCreate'],
) {
  return client.request('post', '/meetings/{meetingId}/proposals', { path: { meetingId }, body });
}

export function acceptProposal(client: ApiClient, path: ProposalPath) {
  return client.request('post', '/meetings/{meetingId}/proposals/{proposalId}/accept', { path });
}

export function deleteProposal(client: ApiClient, path: ProposalPath) {
  return client.request('delete', '/meetings/{meetingId}/proposals/{proposalId}', { path });
}
