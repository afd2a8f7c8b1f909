import type { Schemas } from '@/api/types';

/** How a write changes one displayed record. */
export interface RecordChange<Item> {
  readonly operation: 'create' | 'update' | 'delete';
  /** The new record, or the record as it was displayed before an update or a deletion. */
  readonly record: Item;
  /** The fields that an update sets. */
  readonly fields?: Partial<Item>;
}

export type NoteChange = RecordChange<Schemas['Note']>;
export type TaskChange = RecordChange<Schemas['Task']>;
export type ParticipantChange = RecordChange<Schemas['Participant']>;

/** What `applyMutation` displays until a snapshot includes the write. */
interface Changes {
  /** The meeting that holds `note` and `participants`. */
  readonly meetingId?: string;
  readonly note?: NoteChange;
  readonly task?: TaskChange;
  readonly comment?: Schemas['Comment'];
  readonly participants?: readonly ParticipantChange[];
}

type Variant<Type, Keys extends keyof Changes, Request = unknown> = Changes &
  Required<Pick<Changes, Keys>> &
  Readonly<{ type: Type } & Request>;

/** A queued write: what to send, and what to display. It is stored as JSON. */
export type Mutation =
  | Variant<'createNote', 'meetingId' | 'note', { body: Schemas['NoteCreate'] }>
  | Variant<'updateNote', 'meetingId' | 'note', { body: Schemas['NoteUpdate'] }>
  | Variant<'deleteNote', 'meetingId' | 'note', { taskAction: Schemas['TaskAction'] }>
  | Variant<'createTask', 'task', { body: Schemas['TaskCreate'] }>
  | Variant<'updateTask', 'task', { body: Schemas['TaskUpdate'] }>
  | Variant<'deleteTask', 'task'>
  | Variant<'createComment', 'task' | 'comment', { body: Schemas['CommentCreate'] }>
  | Variant<'setAttendance', 'meetingId' | 'participants', { body: Schemas['AttendanceUpdate'] }>
  | Variant<
      'addGuest',
      'meetingId' | 'participants',
      { guestId: string; body: Schemas['GuestCreate'] }
    >
  | Variant<'removeGuest', 'meetingId' | 'participants', { guestId: string }>;

/** The records whose earlier writes must reach the server before this one. */
export function getRequiredRecordIds({ note, task, participants = [] }: Mutation): string[] {
  return [note, task, ...participants].flatMap((change) => change?.record.id ?? []);
}

/** The records whose later writes wait while this one is not saved. */
export function getChangedRecordIds(mutation: Mutation): string[] {
  return mutation.comment ? [mutation.comment.id] : getRequiredRecordIds(mutation);
}

/** The user's own text in the write, for the "Not saved" list. */
export function getMutationText({ note, task, comment, participants = [] }: Mutation): string {
  if (comment) return comment.body;
  if (note) return note.fields?.text ?? note.record.text;
  if (task) {
    const { title, description } = { ...task.record, ...task.fields };
    return description ? `${title}\n${description}` : title;
  }
  return participants.map(({ record }) => record.name ?? record.email).join(', ');
}
