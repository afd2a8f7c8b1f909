// What a write to a task note displays on its task, until the server's version arrives.
import type { Schemas } from '@/api/types';
import { MAX_TASK_TITLE_LENGTH } from '@/constants/limits';

import type { TaskChange } from './mutations';
import { buildTask } from './task-mutations';
import { selectChangedFields, type WriteContext } from './write-context';

type Note = Schemas['Note'];
type Task = Schemas['Task'];

const LINE_BREAK = /\r\n|[\r\n]/g;

function splitNoteText(text: string): Pick<Task, 'title' | 'description'> {
  const characters = [...text.replace(LINE_BREAK, ' ')];
  if (characters.length <= MAX_TASK_TITLE_LENGTH)
    return { title: characters.join(''), description: null };
  const title = `${characters
    .slice(0, MAX_TASK_TITLE_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
  return { title, description: text };
}

/** Returns undefined for a note without a task. */
export function createNoteTask(
  context: WriteContext,
  meeting: Schemas['Meeting'],
  note: Note,
): TaskChange | undefined {
  if (!note.taskId) return undefined;
  const record = buildTask(context, {
    ...splitNoteText(note.text),
    id: note.taskId,
    organizationId: meeting.organizationId,
    owner: note.owner ?? undefined,
    dueDate: note.dueDate,
    project: meeting.project,
    department: meeting.department,
    meeting: { id: meeting.id, title: meeting.title, canOpen: true },
    noteId: note.id,
    isStandalone: false,
    createdAt: note.updatedAt,
  });
  return { operation: 'create', record };
}

export function updateNoteTask(
  task: Task,
  { text, owner, dueDate, updatedAt }: Partial<Note>,
): TaskChange {
  const title = text && splitNoteText(text).title;
  const fields = selectChangedFields(task, {
    title,
    owner: owner ?? undefined,
    dueDate,
    updatedAt,
  });
  return { operation: 'update', record: task, fields };
}

export function releaseNoteTask(
  task: Task,
  taskAction: Schemas['TaskAction'],
  updatedAt: string,
): TaskChange {
  if (taskAction === 'delete') return { operation: 'delete', record: task };
  const fields: Partial<Task> = taskAction === 'cancel' ? { status: 'cancelled', updatedAt } : {};
  return { operation: 'update', record: task, fields: { ...fields, noteId: null } };
}
