import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/utils/calendar-date';
import { foldText } from '@/utils/fold-text';

type Note = Schemas['Note'];

/** The composer's input. An undefined owner or dueDate is parsed from the text. */
export interface NoteDraft {
  readonly text: string;
  readonly kind: Note['kind'];
  readonly isPrivate: boolean;
  readonly owner?: Schemas['Person'] | null;
  readonly dueDate?: CalendarDate | null;
  readonly motion?: Note['motion'];
}

export type TaskDraft = Pick<NoteDraft, 'text' | 'owner' | 'dueDate'>;

export interface ParsedTask {
  readonly text: string;
  readonly owner: Schemas['Person'] | null;
  readonly dueDate: CalendarDate | null;
}

export const EMPTY_DRAFT: NoteDraft = { text: '', kind: 'note', isPrivate: false };
export const EMPTY_TASK_DRAFT: TaskDraft = { text: '' };

/** The names under which useStoredValue keeps a meeting's unsaved input. */
export function getDraftNames(meetingId: string) {
  return {
    note: `note-draft:${meetingId}`,
    task: `task-draft:${meetingId}`,
    editedNote: `edited-note:${meetingId}`,
    editedFields: `note-edit:${meetingId}`,
  };
}

/**
 * Returns the task that `draft` saves. The title omits the words that became the owner and the due
 * date, unless a chip overrides one of them: the parser may then have misread those words.
 */
export function resolveTask(draft: TaskDraft, parsedTask: ParsedTask | null): ParsedTask {
  const { owner = parsedTask?.owner ?? null, dueDate = parsedTask?.dueDate ?? null } = draft;
  const usesParsedTitle =
    parsedTask !== null &&
    (parsedTask.owner !== null || parsedTask.dueDate !== null) &&
    (parsedTask.owner === null || parsedTask.owner.email === owner?.email) &&
    (parsedTask.dueDate === null || parsedTask.dueDate === dueDate);
  return { text: usesParsedTitle ? parsedTask.text : draft.text.trim(), owner, dueDate };
}

/** Returns what follows a typed label such as "Decision:", or null when `text` has no such label. */
export function removeLabel(text: string, label: string): string | null {
  const [head = '', ...rest] = text.split(':');
  return rest.length > 0 && foldText(head.trim()) === foldText(label)
    ? rest.join(':').trim()
    : null;
}

/** Puts a draft that could not be stored back in front of whatever has been typed since. */
export function restoreDraft(failedDraft: NoteDraft, currentDraft: NoteDraft): NoteDraft {
  if (currentDraft.text === '') return failedDraft;
  const text = `${failedDraft.text}\n${currentDraft.text}`;
  if (currentDraft.isPrivate) return { ...currentDraft, text };
  return { ...failedDraft, text };
}
