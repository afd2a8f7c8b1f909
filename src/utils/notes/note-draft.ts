import type { Schemas } from '@/api/types';
import type { CalendarDate } from '@/utils/calendar-date';

type Note = Schemas['Note'];

/** The composer's input. An undefined owner or dueDate follows what the text says. */
export interface NoteDraft {
  readonly text: string;
  readonly kind: Note['kind'];
  readonly isPrivate: boolean;
  readonly owner?: Schemas['Person'] | null;
  readonly dueDate?: CalendarDate | null;
  readonly motion?: Note['motion'];
}

export const EMPTY_DRAFT: NoteDraft = { text: '', kind: 'note', isPrivate: false };

/** Puts a draft that could not be stored back in front of whatever has been typed since. */
export function restoreDraft(failedDraft: NoteDraft, currentDraft: NoteDraft): NoteDraft {
  if (currentDraft.text === '') return failedDraft;
  const text = `${failedDraft.text}\n${currentDraft.text}`;
  if (currentDraft.isPrivate) return { ...currentDraft, text };
  return { ...failedDraft, text };
}
