import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { buildMeeting, SAM } from './factories';
import { createServer } from './server';

export const SENT_VERSION = { id: randomUUID(), sentAt: '2026-01-05T20:00:00Z', approvedAt: null };

export function buildMinutesDocument(
  fields: Partial<Schemas['MinutesDocument']> = {},
): Schemas['MinutesDocument'] {
  return {
    organizationName: 'Riverside Club',
    title: 'January board meeting',
    details: 'Monday, 5 January 2026, 18:30 GMT',
    attendance: [{ label: 'Present:', text: 'Ada Okafor, Sam Reyes' }],
    summaryHeading: 'Summary',
    summary: 'Spending is paused.',
    sections: [
      {
        heading: '1. Treasurer’s report',
        paragraphs: [{ kind: 'decision', label: 'Decision:', text: 'Budget freeze', detail: null }],
        table: null,
      },
      {
        heading: 'Tasks',
        paragraphs: [],
        table: {
          header: { title: 'Task', owner: 'Owner', due: 'Due', status: null },
          rows: [{ title: 'Book the hall', owner: 'Sam Reyes', due: '15 Jan', status: null }],
        },
      },
    ],
    approval: null,
    ...fields,
  };
}

/** The organizer's minutes before the first sending. */
export function buildMinutes(fields: Partial<Schemas['Minutes']> = {}): Schemas['Minutes'] {
  return {
    document: buildMinutesDocument(),
    fingerprint: 'previewed',
    versions: [],
    isSummaryEdited: false,
    hasChangedSinceSent: false,
    unsentRecipientCount: 2,
    canEdit: true,
    canSend: true,
    ...fields,
  };
}

export function buildDelivery(fields: Partial<Schemas['Delivery']> = {}): Schemas['Delivery'] {
  return { id: randomUUID(), ...SAM, status: 'sent', canCorrectAddress: false, ...fields };
}

/** A server with one meeting, and the routes that read its minutes and deliveries. */
export function createMinutesServer(minutes = buildMinutes(), meeting = buildMeeting()) {
  const server = createServer({ meetings: [meeting] });
  server.on('get', '/meetings/{meetingId}/minutes', () => minutes);
  server.on('get', '/meetings/{meetingId}/deliveries', () => ({ items: [buildDelivery()] }));
  return { server, meetingId: meeting.id };
}
