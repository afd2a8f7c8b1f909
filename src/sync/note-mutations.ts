import { randomUUID } from 'expo-crypto';

import type { Schemas } from '@/api/types';

import type { Mutation } from './mutations';
import { createNoteTask, releaseNoteTask, updateNoteTask } from './note-task-changes';
import { getAuthor, getWriteTime, selectChangedFields, type WriteContext } from './write-context';

type Meeting = Schemas['Meeting'];
type Note = Schemas['Note'];
type TaskAction = Schemas['TaskAction'];

/** `owner` and `dueDate` apply to a task note, and `motion` to a decision. */
export type NoteFields = Partial<
  Pick<Note, 'kind' | 'text' | 'agendaItemId' | 'owner' | 'dueDate' | 'motion'>
>;

export type NewNote = NoteFields & Pick<Note, 'kind' | 'text'> & { readonly isPrivate?: boolean };

/** Clears the fields of other kinds, and gives a task note without an owner to its author. */
function applyKindRules(context: WriteContext, note: Note): Note {
  const motion = note.kind === 'decision' ? note.motion : null;
  if (note.kind !== 'task') return { ...note, motion, owner: null, dueDate: null, taskId: null };
  return { ...note, motion, owner: note.owner ?? note.author ?? getAuthor(context) };
}

export function findNoteTask(meeting: Meeting, note: Note): Schemas['Task'] | undefined {
  return meeting.tasks.find(({ noteId }) => noteId === note.id);
}

export function buildCreateNote(
  context: WriteContext,
  meeting: Meeting,
  input: NewNote,
): Mutation & { type: 'createNote' } {
  const updatedAt = getWriteTime(context, meeting.notes.at(-1)?.createdAt);
  const record = applyKindRules(context, {
    id: randomUUID(),
    kind: input.kind,
    text: input.text,
    agendaItemId: input.agendaItemId ?? null,
    isPrivate: input.isPrivate ?? false,
    author: getAuthor(context),
    owner: input.owner ?? null,
    dueDate: input.dueDate ?? null,
    taskId: randomUUID(),
    motion: input.motion ?? null,
    createdAt: updatedAt,
    updatedAt,
    canEdit: true,
  });
  const { kind, text, agendaItemId, isPrivate, owner, dueDate, taskId, motion } = record;
  const taskValues = taskId ? { taskId, ownerEmail: owner?.email, dueDate } : {};
  return {
    type: 'createNote',
    meetingId: meeting.id,
    body: { kind, text, agendaItemId, isPrivate, motion, updatedAt, ...taskValues },
    note: { operation: 'create', record },
    task: createNoteTask(context, meeting, record),
  };
}

/**
 * Sends only the fields that differ from `note`, and returns null when none does.
 * `taskAction` applies when the note stops being a task note.
 */
export function buildUpdateNote(
  context: WriteContext,
  meeting: Meeting,
  note: Note,
  input: NoteFields,
  taskAction: TaskAction,
): Mutation | null {
  const edited = applyKindRules(context, { ...note, ...selectChangedFields(note, input) });
  const becomesTask = edited.kind === 'task' && note.kind !== 'task';
  const changes = selectChangedFields(
    note,
    becomesTask ? { ...edited, taskId: randomUUID() } : edited,
  );
  if (Object.keys(changes).length === 0) return null;

  const task = findNoteTask(meeting, note);
  const updatedAt = getWriteTime(context, note.updatedAt, task?.updatedAt);
  const fields = { ...changes, updatedAt };
  const { kind, text, agendaItemId, motion, owner, dueDate, taskId } = changes;
  const body: Schemas['NoteUpdate'] = { kind, text, agendaItemId, motion, updatedAt };
  const mutation = {
    type: 'updateNote',
    meetingId: meeting.id,
    note: { operation: 'update', record: note, fields },
  } as const;

  if (taskId) {
    // The server keeps the due date of a former task note, so null is sent too.
    const taskValues = { taskId, ownerEmail: edited.owner?.email, dueDate: edited.dueDate };
    const taskChange = createNoteTask(context, meeting, { ...note, ...fields });
    return { ...mutation, body: { ...body, ...taskValues }, task: taskChange };
  }
  if (edited.kind === 'task') {
    const taskValues = { ownerEmail: owner?.email, dueDate };
    return {
      ...mutation,
      body: { ...body, ...taskValues },
      task: task && updateNoteTask(task, fields),
    };
  }
  if (!task) return { ...mutation, body };
  return {
    ...mutation,
    body: { ...body, taskAction },
    task: releaseNoteTask(task, taskAction, updatedAt),
  };
}

export function buildDeleteNote(
  context: WriteContext,
  meeting: Meeting,
  note: Note,
  taskAction: TaskAction,
): Mutation {
  const task = findNoteTask(meeting, note);
  return {
    type: 'deleteNote',
    meetingId: meeting.id,
    taskAction,
    note: { operation: 'delete', record: note },
    task: task && releaseNoteTask(task, taskAction, getWriteTime(context, task.updatedAt)),
  };
}
