import type { Schemas } from '@/api/types';

type Meeting = Schemas['Meeting'];
type Note = Schemas['Note'];

/** One card of the Notes list: an agenda item, or "Other" when `item` is null. */
export interface NoteSection {
  readonly id: string | null;
  readonly item: Schemas['AgendaItem'] | null;
  /** The item's 1-based position in the agenda. */
  readonly number: number;
}

export type NoteListRow = {
  readonly key: string;
  readonly section: NoteSection;
  /** Whether the row ends its card. */
  readonly isLast: boolean;
} & (
  | { readonly type: 'heading' | 'attachment' }
  | { readonly type: 'footer'; readonly hasDivider: boolean }
  | {
      readonly type: 'note';
      readonly note: Note;
      readonly task: Schemas['Task'] | undefined;
      readonly hasDivider: boolean;
    }
);

export function listNoteSections(agendaItems: Meeting['agendaItems']): NoteSection[] {
  return [...agendaItems, null].map((item, index) => ({
    id: item?.id ?? null,
    item,
    number: index + 1,
  }));
}

export function getSectionRowKey(
  type: 'heading' | 'attachment' | 'footer',
  sectionId: string | null,
): string {
  return `${type}:${sectionId}`;
}

/** Groups notes by section id. A note whose item was deleted belongs to "Other". */
function groupNotes(sections: readonly NoteSection[], notes: readonly Note[]) {
  const notesBySectionId = new Map(sections.map(({ id }): [string | null, Note[]] => [id, []]));
  for (const note of notes) {
    (notesBySectionId.get(note.agendaItemId) ?? notesBySectionId.get(null))?.push(note);
  }
  return notesBySectionId;
}

/** Flattens the cards into rows. An empty card is only a heading unless it is the current one. */
export function buildNoteRows(
  { notes, tasks, canContribute }: Pick<Meeting, 'notes' | 'tasks' | 'canContribute'>,
  sections: readonly NoteSection[],
  currentSectionId: string | null,
): NoteListRow[] {
  const notesBySectionId = groupNotes(sections, notes);
  const tasksByNoteId = new Map(tasks.map((task) => [task.noteId, task]));

  return sections.flatMap((section) => {
    const getSharedFields = (key: string) => ({ key, section, isLast: false });
    const rows: NoteListRow[] = [
      { type: 'heading', ...getSharedFields(getSectionRowKey('heading', section.id)) },
    ];
    if (section.item && section.item.kind !== 'regular') {
      const key = getSectionRowKey('attachment', section.id);
      rows.push({ type: 'attachment', ...getSharedFields(key) });
    }
    for (const note of notesBySectionId.get(section.id) ?? []) {
      const task = tasksByNoteId.get(note.id);
      const hasDivider = rows.length > 1;
      rows.push({ type: 'note', key: note.id, section, isLast: false, note, task, hasDivider });
    }
    if (canContribute && (rows.length > 1 || section.id === currentSectionId)) {
      const key = getSectionRowKey('footer', section.id);
      rows.push({ type: 'footer', hasDivider: rows.length > 1, ...getSharedFields(key) });
    }
    return rows.map((row) => (row === rows.at(-1) ? { ...row, isLast: true } : row));
  });
}
