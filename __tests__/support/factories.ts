import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';
import { buildTask as buildNewTask } from '@/sync/task-mutations';

type Fields<Name extends keyof Schemas> = Partial<Schemas[Name]>;

const ORGANIZATION_ID = '00000000-0000-4000-8000-00000000000a';
/** The default user, who organizes and writes every record unless a test says otherwise. */
export const ADA = { email: 'ada@test.example', name: 'Ada Okafor' };
/** The other participant of a default meeting. */
export const SAM = { email: 'sam@test.example', name: 'Sam Reyes' };

let lastTime = Date.parse('2026-01-05T09:00:00Z');

/** Each call returns a later time, so records sort in the order in which they are built. */
function getNextTimestamp() {
  lastTime += 1000;
  return new Date(lastTime).toISOString();
}

export function buildUser(fields: Fields<'User'> = {}): Schemas['User'] {
  return {
    id: '00000000-0000-4000-8000-000000000001',
    ...ADA,
    plan: 'pro',
    trialEndsAt: null,
    defaultRemindDaysBefore: 1,
    organization: { id: ORGANIZATION_ID, name: 'Riverside Club', timeZone: 'UTC', language: 'en' },
    ...fields,
  };
}

export function buildParticipant(fields: Fields<'Participant'> = {}): Schemas['Participant'] {
  return {
    id: randomUUID(),
    ...SAM,
    attendance: null,
    hasAccount: false,
    isGuest: fields.email === null,
    isOrganizer: false,
    updatedAt: getNextTimestamp(),
    ...fields,
  };
}

export function buildAgendaItem(fields: Fields<'AgendaItem'> = {}): Schemas['AgendaItem'] {
  return {
    id: randomUUID(),
    kind: 'regular',
    title: 'Spring fair',
    presenter: null,
    minutes: 15,
    isDeferred: false,
    carriedTaskIds: [],
    minutesVersionId: null,
    ...fields,
  };
}

export function buildNote(fields: Fields<'Note'> = {}): Schemas['Note'] {
  const createdAt = getNextTimestamp();
  return {
    id: randomUUID(),
    agendaItemId: null,
    kind: 'note',
    text: 'The hall is free in April',
    isPrivate: false,
    author: ADA,
    owner: null,
    dueDate: null,
    taskId: null,
    motion: null,
    createdAt,
    updatedAt: createdAt,
    canEdit: true,
    ...fields,
  };
}

export function buildTask(fields: Fields<'Task'> = {}): Schemas['Task'] {
  return buildNewTask(
    { user: buildUser(), serverTime: lastTime },
    { id: randomUUID(), title: 'Book the hall', createdAt: getNextTimestamp(), ...fields },
  );
}

/** A task note and its task, for a meeting's `notes` and `tasks`. */
export function buildTaskNote(fields: Fields<'Task'> = {}) {
  const noteId = randomUUID();
  const task = buildTask({ noteId, isStandalone: false, ...fields });
  const { id: taskId, title: text, owner, dueDate } = task;
  return { task, note: buildNote({ id: noteId, kind: 'task', taskId, text, owner, dueDate }) };
}

export function buildComment(fields: Fields<'Comment'> = {}): Schemas['Comment'] {
  const createdAt = getNextTimestamp();
  return { id: randomUUID(), author: ADA, body: 'Asked today', via: 'app', createdAt, ...fields };
}

/** A scheduled meeting that starts in an hour, with Ada as its organizer and Sam. */
export function buildMeeting(fields: Fields<'Meeting'> = {}): Schemas['Meeting'] {
  return {
    id: randomUUID(),
    organizationId: ORGANIZATION_ID,
    title: 'Board meeting',
    description: null,
    startsAt: new Date(Date.now() + 3_600_000).toISOString(),
    durationMin: 60,
    location: null,
    videoLink: null,
    status: 'scheduled',
    project: null,
    department: null,
    quorum: null,
    agendaSentAt: null,
    hasUnannouncedChange: false,
    finishedAt: null,
    minutesSentAt: null,
    previousMeeting: null,
    nextMeetings: [],
    newerTaskCount: 0,
    participants: [
      buildParticipant({ ...ADA, hasAccount: true, isOrganizer: true }),
      buildParticipant(),
    ],
    agendaItems: [],
    proposals: [],
    notes: [],
    tasks: [],
    documents: [],
    isOrganizer: true,
    canEdit: true,
    canDelete: false,
    canContribute: true,
    canReadMinutes: false,
    hasApprovedMinutes: false,
    ...fields,
  };
}
