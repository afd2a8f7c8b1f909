import type { Schemas } from '@/api/types';
import { buildGuest } from '@/sync/attendance-mutations';
import { createNoteTask } from '@/sync/note-task-changes';

import {
  assignDefined,
  deleteTask,
  findPerson,
  findRecord,
  updateTask,
  type Records,
} from './records';
import type { Router } from './router';

type Meeting = Schemas['Meeting'];
type Note = Schemas['Note'];

const NOTE_ROUTE = '/meetings/{meetingId}/notes/{noteId}';
const GUEST_ROUTE = '/meetings/{meetingId}/guests/{guestId}';

function getScope({ startsAt }: Meeting, dayStart: string): Schemas['MeetingScope'] {
  if (startsAt === null) return 'drafts';
  return startsAt < dayStart ? 'past' : 'upcoming';
}

export function addMeetingRoutes({ on }: Router, records: Records): void {
  const findMeeting = (meetingId: string) => findRecord(records.meetings, meetingId);

  function writeNote(meeting: Meeting, note: Note, body: Schemas['NoteUpdate']): void {
    const { ownerEmail, taskAction, ...fields } = body;
    const owner = ownerEmail ? findPerson(records, ownerEmail) : undefined;
    if (taskAction) releaseTask(note, taskAction);
    assignDefined(note, { ...fields, owner });
    updateTask(records, note.taskId, { title: body.text, owner, dueDate: body.dueDate });
    const context = { user: records.user, serverTime: Date.now() };
    const task = body.taskId && createNoteTask(context, meeting, note)?.record;
    if (task) meeting.tasks.push(task);
  }

  function releaseTask(note: Note, taskAction: string | undefined): void {
    if (taskAction === 'delete') deleteTask(records, note.taskId);
    const status = taskAction === 'cancel' ? 'cancelled' : undefined;
    updateTask(records, note.taskId, { noteId: null, status });
    assignDefined(note, { taskId: null, owner: null, dueDate: null });
  }

  on('get', '/meetings', ({ query }) => ({
    items: records.meetings
      .filter(
        (meeting) =>
          query.scope === 'organized' || getScope(meeting, query.dayStart ?? '') === query.scope,
      )
      .map((meeting) => ({
        ...meeting,
        agendaItemCount: meeting.agendaItems.length,
        openTaskCount: 0,
      })),
    nextCursor: null,
    draftCount: records.meetings.filter(({ startsAt }) => startsAt === null).length,
    hasMeetings: records.meetings.length > 0,
  }));

  on('get', '/meetings/{meetingId}', ({ path }) => findMeeting(path.meetingId));

  on('put', NOTE_ROUTE, ({ path, body }) => {
    const meeting = findMeeting(path.meetingId);
    const note: Note = {
      id: path.noteId,
      agendaItemId: null,
      kind: body.kind,
      text: body.text,
      isPrivate: false,
      author: findPerson(records, records.user.email),
      owner: null,
      dueDate: null,
      taskId: null,
      motion: null,
      createdAt: body.updatedAt,
      updatedAt: body.updatedAt,
      canEdit: true,
    };
    meeting.notes.push(note);
    writeNote(meeting, note, body);
  });

  on('patch', NOTE_ROUTE, ({ path, body }) => {
    const meeting = findMeeting(path.meetingId);
    writeNote(meeting, findRecord(meeting.notes, path.noteId), body);
  });

  on('delete', NOTE_ROUTE, ({ path, query }) => {
    const meeting = findMeeting(path.meetingId);
    releaseTask(findRecord(meeting.notes, path.noteId), query.taskAction);
    meeting.notes = meeting.notes.filter(({ id }) => id !== path.noteId);
  });

  on('patch', '/meetings/{meetingId}/attendance', ({ path, body }) => {
    const { participants } = findMeeting(path.meetingId);
    for (const { participantId, attendance } of body.entries) {
      assignDefined(findRecord(participants, participantId), {
        attendance,
        updatedAt: body.updatedAt,
      });
    }
  });

  on('put', GUEST_ROUTE, ({ path, body }) => {
    const guest = buildGuest(path.guestId, body.name, new Date().toISOString());
    findMeeting(path.meetingId).participants.push(guest);
  });

  on('delete', GUEST_ROUTE, ({ path }) => {
    const meeting = findMeeting(path.meetingId);
    meeting.participants = meeting.participants.filter(({ id }) => id !== path.guestId);
  });
}
