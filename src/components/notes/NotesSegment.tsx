import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useCallback, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import type { Schemas } from '@/api/types';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { MAX_NOTES } from '@/constants/limits';
import { useItemTimer } from '@/hooks/notes/use-item-timer';
import { useEditedNote } from '@/hooks/notes/use-note-edit';
import { useRowScroller, type ScrollTarget } from '@/hooks/notes/use-row-scroller';
import { buildNoteRows, getSectionRowKey, listNoteSections } from '@/utils/notes/note-rows';
import { listDistinctOwners } from '@/utils/tasks/task-owners';

import { NoteComposer } from './NoteComposer';
import { NoteEditBar, type NoteEditBarHandle } from './NoteEditBar';
import { NoteList } from './NoteList';
import { ReadOnlyNoteSheet } from './ReadOnlyNoteSheet';

type Note = Schemas['Note'];

interface NotesSegmentProps {
  readonly meeting: Schemas['Meeting'];
  readonly highlightedNoteId?: string;
  readonly focusesComposer?: boolean;
}

/** Android's Back hides the keyboard but leaves the input focused, and then focus() does nothing. */
function showKeyboard(input: TextInput): void {
  if (input.isFocused() && !KeyboardController.isVisible())
    KeyboardController.setFocusTo('current');
  else input.focus();
}

export function NotesSegment({ meeting, highlightedNoteId, focusesComposer }: NotesSegmentProps) {
  const { canContribute } = meeting;
  const isFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const editBarRef = useRef<NoteEditBarHandle>(null);
  const [readOnlyNote, setReadOnlyNote] = useState<Note | null>(null);
  const [storedEditedNote, setEditedNote] = useEditedNote(meeting.id);
  const editedNote = canContribute ? storedEditedNote : null;

  const { timer, selectItem } = useItemTimer(meeting);
  const currentItem = meeting.agendaItems.find(({ id }) => id === timer.itemId) ?? null;
  const currentSectionId = currentItem?.id ?? null;
  const sections = useMemo(() => listNoteSections(meeting.agendaItems), [meeting.agendaItems]);
  const people = useMemo(() => listDistinctOwners(meeting.participants), [meeting.participants]);
  const rows = useMemo(() => {
    // The editor stays open when someone else deletes its note.
    const isDeleted = editedNote && !meeting.notes.some(({ id }) => id === editedNote.id);
    const notes = isDeleted ? [...meeting.notes, editedNote] : meeting.notes;
    return buildNoteRows({ ...meeting, notes }, sections, currentSectionId);
  }, [meeting, sections, currentSectionId, editedNote]);

  const footerKey = getSectionRowKey('footer', currentSectionId);
  const activeRowKey = editedNote?.id ?? footerKey;
  const isInProgress = canContribute && !meeting.finishedAt;

  function getInitialTarget(): ScrollTarget | null {
    if (highlightedNoteId) return { key: highlightedNoteId, alignment: 'center' };
    return isInProgress || editedNote ? { key: activeRowKey, alignment: 'nearest' } : null;
  }

  const scroller = useRowScroller(rows, getInitialTarget());
  const { scrollToRow } = scroller;

  const scrollToFooter = useCallback(
    () => scrollToRow({ key: footerKey, alignment: 'nearest' }),
    [scrollToRow, footerKey],
  );

  /** Saves the open edit, if any, and then runs `action`. */
  const runAfterEditing = useCallback(async (action: () => void) => {
    if (!editBarRef.current || (await editBarRef.current.saveEdit())) action();
  }, []);

  const openNote = useCallback(
    (note: Note) => {
      if (note.canEdit) void runAfterEditing(() => setEditedNote(note));
      else setReadOnlyNote(note);
    },
    [runAfterEditing, setEditedNote],
  );

  const startWriting = useCallback(
    (sectionId: string | null) =>
      runAfterEditing(() => {
        selectItem(sectionId);
        // After an edit, the composer is mounted by the next render.
        if (inputRef.current) showKeyboard(inputRef.current);
        else requestAnimationFrame(() => inputRef.current?.focus());
      }),
    [runAfterEditing, selectItem],
  );

  const goToSection = useCallback(
    (sectionId: string | null) => {
      selectItem(sectionId);
      scrollToRow({ key: getSectionRowKey('heading', sectionId), alignment: 'top' });
    },
    [selectItem, scrollToRow],
  );

  return (
    <>
      {isInProgress && isFocused && <KeepAwake />}
      <NoteList
        meeting={meeting}
        scroller={scroller}
        activeRowKey={activeRowKey}
        currentSectionId={currentSectionId}
        timer={timer}
        editedNote={editedNote}
        highlightedNoteId={highlightedNoteId}
        onSelectSection={selectItem}
        onStartWriting={startWriting}
        onGoToSection={goToSection}
        onOpenNote={openNote}
      />
      {editedNote && (
        <NoteEditBar
          key={editedNote.id}
          ref={editBarRef}
          meeting={meeting}
          original={editedNote}
          people={people}
          sections={sections}
          onMoved={() => scrollToRow({ key: editedNote.id, alignment: 'center' })}
        />
      )}
      {canContribute && !editedNote && (
        <NoteComposer
          meetingId={meeting.id}
          item={currentItem}
          people={people}
          isFull={meeting.notes.length >= MAX_NOTES}
          autoFocus={focusesComposer}
          inputRef={inputRef}
          onWrite={scrollToFooter}
        />
      )}
      <DeferredMount>
        <ReadOnlyNoteSheet
          meeting={meeting}
          note={readOnlyNote}
          onClose={() => setReadOnlyNote(null)}
        />
      </DeferredMount>
    </>
  );
}

function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
