import { memo, useMemo, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Schemas } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Field } from '@/components/ui/Field';
import { MessageInput } from '@/components/ui/MessageInput';
import { MAX_NOTE_LENGTH, MAX_NOTES } from '@/constants/limits';
import { useNoteDraft } from '@/hooks/notes/use-note-draft';
import { useTaskParser } from '@/hooks/notes/use-task-parser';
import { useLengthError } from '@/hooks/use-length-error';
import { useScaledWindow } from '@/hooks/use-scaled-window';
import type { NewNote } from '@/sync/note-mutations';
import { joinDetails } from '@/utils/formatters';
import { removeLabel, resolveTask, type NoteDraft } from '@/utils/notes/note-draft';
import { truncateText } from '@/utils/truncate-text';

import { KindControl } from './KindControl';
import { MentionChips } from './MentionChips';
import { MotionButton } from './MotionButton';
import { PrivacyToggle } from './PrivacyToggle';
import { TaskChips } from './TaskChips';
import { TaskSuggestion } from './TaskSuggestion';

// Keeps the placeholder on one line at the default text size.
const MAX_PLACEHOLDER_TITLE_LENGTH = 20;
// In a narrower scaled window the placeholder would wrap, so the caption names the item instead.
const MIN_WIDTH_FOR_PLACEHOLDER = 360;

interface NoteComposerProps {
  readonly meetingId: string;
  /** The item that notes are added to; null for "Other". */
  readonly item: Schemas['AgendaItem'] | null;
  readonly people: readonly Schemas['Person'][];
  readonly isFull: boolean;
  readonly autoFocus?: boolean;
  readonly inputRef: RefObject<TextInput | null>;
  /** Called on the first keystroke and on submission, to scroll to the current section. */
  readonly onWrite: () => void;
}

/** Owns the draft, so that a keystroke renders nothing outside this component. */
export const NoteComposer = memo(function NoteComposer({
  meetingId,
  item,
  people,
  isFull,
  autoFocus,
  inputRef,
  onWrite,
}: NoteComposerProps) {
  const { t } = useTranslation('notes');
  const hasPlaceholder = useScaledWindow().width >= MIN_WIDTH_FOR_PLACEHOLDER;
  const { draft, changeDraft, submitDraft } = useNoteDraft(meetingId);
  const { text, kind, isPrivate, motion = null } = draft;
  const [cursorIndex, setCursorIndex] = useState(text.length);
  const lengthError = useLengthError(text, MAX_NOTE_LENGTH);
  const error = isFull ? t('noteLimit', { limit: MAX_NOTES }) : lengthError;

  const parseTask = useTaskParser(people);
  const parsedTask = useMemo(
    () => (kind === 'decision' || isPrivate ? null : parseTask(text, kind === 'task')),
    [parseTask, text, kind, isPrivate],
  );
  const task = resolveTask(draft, parsedTask);
  // The minutes put "Decision:" before a decision, so a typed label is not saved.
  const decisionText = removeLabel(text, t('kind.decision'));
  const savedText = { note: text.trim(), decision: decisionText || text.trim(), task: task.text }[
    kind
  ];

  function changeText(newText: string) {
    if (text === '') onWrite();
    const isLabelNew = decisionText === null && removeLabel(newText, t('kind.decision')) !== null;
    changeDraft({ text: newText, ...(isLabelNew && !isPrivate && { kind: 'decision' }) });
  }

  function changeAndFocus(changes: Partial<NoteDraft>) {
    changeDraft(changes);
    inputRef.current?.focus();
  }

  function addNote(note: NewNote) {
    void submitDraft({ ...note, agendaItemId: item?.id ?? null });
    onWrite();
    inputRef.current?.focus();
  }

  const title = item?.title ?? t('other');
  const shortTitle = truncateText(title, MAX_PLACEHOLDER_TITLE_LENGTH);
  const caption =
    savedText === text.trim()
      ? t(`placeholder.${kind}`, { title })
      : joinDetails([shortTitle, t('savedAs', { text: savedText })]);
  return (
    <BottomBar>
      <MentionChips
        text={text}
        cursorIndex={cursorIndex}
        people={people}
        onInsert={(result) => {
          setCursorIndex(result.cursorIndex);
          changeAndFocus({ text: result.text });
        }}
      />
      {kind === 'note' && parsedTask && !error && (
        <TaskSuggestion
          task={parsedTask}
          acceptLabel={t('suggestion.accept')}
          onAccept={() => addNote({ kind: 'task', ...parsedTask })}
          onAdjust={() => changeAndFocus({ kind: 'task', ...parsedTask })}
        />
      )}
      {kind === 'task' && (
        <TaskChips
          people={people}
          owner={task.owner}
          dueDate={task.dueDate}
          onChange={changeDraft}
        />
      )}
      <KindControl
        value={kind}
        isPrivate={isPrivate}
        onChange={(newKind) => changeAndFocus({ kind: newKind })}
      />
      <Field error={error}>
        <MessageInput
          ref={inputRef}
          autoFocus={autoFocus}
          label={t('kind.note')}
          accessibilityHint={t(`placeholder.${kind}`, { title })}
          placeholder={hasPlaceholder ? t(`placeholder.${kind}`, { title: shortTitle }) : undefined}
          caption={text === '' && hasPlaceholder ? undefined : caption}
          sendLabel={t('addNote')}
          value={text}
          submitBehavior="submit"
          returnKeyType="send"
          isInvalid={error !== null}
          isSendDisabled={error !== null}
          onChangeText={changeText}
          onSelectionChange={({ nativeEvent }) => setCursorIndex(nativeEvent.selection.end)}
          onSend={() => addNote({ ...task, kind, text: savedText, isPrivate, motion })}
          trailing={
            <>
              {kind === 'note' && (
                <PrivacyToggle
                  isPrivate={isPrivate}
                  onChange={(value) => changeAndFocus({ isPrivate: value })}
                />
              )}
              {kind === 'decision' && (
                <MotionButton
                  people={people}
                  value={motion}
                  onChange={(value) => changeDraft({ motion: value })}
                />
              )}
            </>
          }
        />
      </Field>
    </BottomBar>
  );
});
