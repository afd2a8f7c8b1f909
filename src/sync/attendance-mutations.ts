import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';
import type { AttendanceEntry } from '@/utils/minutes/attendance';

import type { Mutation } from './mutations';
import { getWriteTime, type WriteContext } from './write-context';

type Participant = Schemas['Participant'];

/** Returns null when no entry differs from its participant's attendance. */
export function buildSetAttendance(
  context: WriteContext,
  meetingId: string,
  entries: readonly AttendanceEntry[],
): Mutation | null {
  const changes = entries.filter(
    ({ participant, attendance }) => participant.attendance !== attendance,
  );
  if (changes.length === 0) return null;
  const updatedAt = getWriteTime(
    context,
    ...changes.map(({ participant }) => participant.updatedAt),
  );
  return {
    type: 'setAttendance',
    meetingId,
    body: {
      entries: changes.map(({ participant, attendance }) => ({
        participantId: participant.id,
        attendance,
      })),
      updatedAt,
    },
    participants: changes.map(({ participant, attendance }) => ({
      operation: 'update',
      record: participant,
      fields: { attendance, updatedAt },
    })),
  };
}

/** The record that the server creates for a guest. */
export function buildGuest(id: string, name: string, updatedAt: string): Participant {
  return {
    id,
    email: null,
    name,
    attendance: 'present',
    hasAccount: false,
    isGuest: true,
    isOrganizer: false,
    updatedAt,
  };
}

export function buildAddGuest(context: WriteContext, meetingId: string, name: string): Mutation {
  const record = buildGuest(randomUUID(), name, getWriteTime(context));
  const participants = [{ operation: 'create', record }] as const;
  return { type: 'addGuest', meetingId, guestId: record.id, body: { name }, participants };
}

export function buildRemoveGuest(meetingId: string, guest: Participant): Mutation {
  const participants = [{ operation: 'delete', record: guest }] as const;
  return { type: 'removeGuest', meetingId, guestId: guest.id, participants };
}
