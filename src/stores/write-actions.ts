// Every action displays its change at once, resolves when the write is stored on the device, and
// rejects when storage fails. A caller keeps the user's input until the action resolves.
import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { buildAddGuest, buildRemoveGuest, buildSetAttendance } from '@/sync/attendance-mutations';
import { getDisplayedData } from '@/sync/displayed-data';
import type { Mutation } from '@/sync/mutations';
import {
  buildCreateNote,
  buildDeleteNote,
  buildUpdateNote,
  type NewNote,
  type NoteFields,
} from '@/sync/note-mutations';
import {
  buildCreateComment,
  buildCreateTask,
  buildDeleteTask,
  buildUpdateTask,
  type NewTask,
  type TaskFields,
} from '@/sync/task-mutations';
import type { WriteContext } from '@/sync/write-context';
import type { AttendanceEntry } from '@/utils/minutes/attendance';

import type { Stores } from './create-stores';
import { getActiveAccount, type Account } from './session-store';

type Note = Schemas['Note'];
type Task = Schemas['Task'];
type TaskAction = Schemas['TaskAction'];

function requireAccount({ session }: Stores): Account {
  const account = getActiveAccount(session);
  if (!account) throw new Error('A write requires a signed-in user');
  return account;
}

async function enqueueMutation<Result extends Mutation | null>(
  stores: Stores,
  build: (context: WriteContext) => Result,
): Promise<Result> {
  const { user, sync } = requireAccount(stores);
  const mutation = build({ user, serverTime: stores.clock.getServerTime() });
  if (mutation) await sync.queue.enqueue(mutation);
  return mutation;
}

export function createNoteActions(stores: Stores, meetingId: string) {
  function getMeeting(): Schemas['Meeting'] {
    const meeting = getDisplayedData(requireAccount(stores).sync, getMeetingResource(meetingId));
    if (!meeting) throw new Error(`meetingId=${meetingId} has no snapshot`);
    return meeting;
  }

  return {
    async createNote(input: NewNote): Promise<Note> {
      const { note } = await enqueueMutation(stores, (context) =>
        buildCreateNote(context, getMeeting(), input),
      );
      return note.record;
    },
    /** `taskAction` applies when `fields.kind` ends a task note. */
    async updateNote(
      note: Note,
      fields: NoteFields,
      taskAction: TaskAction = 'keep',
    ): Promise<void> {
      await enqueueMutation(stores, (context) =>
        buildUpdateNote(context, getMeeting(), note, fields, taskAction),
      );
    },
    async deleteNote(note: Note, taskAction: TaskAction = 'keep'): Promise<void> {
      await enqueueMutation(stores, (context) =>
        buildDeleteNote(context, getMeeting(), note, taskAction),
      );
    },
  };
}

export function createTaskActions(stores: Stores) {
  return {
    /** Creates a stand-alone task in the user's current organization. */
    async createTask(fields: NewTask): Promise<Task> {
      const { task } = await enqueueMutation(stores, (context) => buildCreateTask(context, fields));
      return task.record;
    },
    /** Sends the fields that differ from `task`. Resolves to the updated task, for an undo. */
    async updateTask(task: Task, fields: TaskFields): Promise<Task> {
      const mutation = await enqueueMutation(stores, (context) =>
        buildUpdateTask(context, task, fields),
      );
      return { ...task, ...mutation?.task?.fields };
    },
    async deleteTask(task: Task): Promise<void> {
      await enqueueMutation(stores, () => buildDeleteTask(task));
    },
    async createComment(task: Schemas['TaskDetail'], body: string): Promise<void> {
      await enqueueMutation(stores, (context) => buildCreateComment(context, task, body));
    },
  };
}

export function createAttendanceActions(stores: Stores, meetingId: string) {
  return {
    async setAttendance(entries: readonly AttendanceEntry[]): Promise<void> {
      await enqueueMutation(stores, (context) => buildSetAttendance(context, meetingId, entries));
    },
    async addGuest(name: string): Promise<void> {
      await enqueueMutation(stores, (context) => buildAddGuest(context, meetingId, name));
    },
    async removeGuest(guest: Schemas['Participant']): Promise<void> {
      await enqueueMutation(stores, () => buildRemoveGuest(meetingId, guest));
    },
  };
}
