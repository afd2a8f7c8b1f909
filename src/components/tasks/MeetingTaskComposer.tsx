import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { TaskChips } from '@/components/notes/TaskChips';
import { BottomBar } from '@/components/ui/BottomBar';
import { Field } from '@/components/ui/Field';
import { MessageInput } from '@/components/ui/MessageInput';
import { MAX_NOTE_LENGTH, MAX_NOTES } from '@/constants/limits';
import { useNoteActions } from '@/hooks/sync/use-write-actions';
import { useLengthError } from '@/hooks/use-length-error';
import { useSubmittableDraft } from '@/hooks/use-submittable-draft';
import { playLightHaptic } from '@/services/haptics';
import type { CalendarDate } from '@/utils/calendar-date';
import { listDistinctOwners } from '@/utils/tasks/task-owners';

interface TaskDraft {
  readonly text: string;
  readonly owner: Schemas['Person'] | null;
  readonly dueDate: CalendarDate | null;
}

const EMPTY_DRAFT: TaskDraft = { text: '', owner: null, dueDate: null };

interface MeetingTaskComposerProps {
  readonly meeting: Schemas['Meeting'];
  readonly onAdd: () => void;
}

/** Adds a task note without an agenda item, so that the task is in the minutes too. */
export function MeetingTaskComposer({ meeting, onAdd }: MeetingTaskComposerProps) {
  const { t } = useTranslation('tasks');
  const { createNote } = useNoteActions(meeting.id);
  const { draft, setDraft, submitDraft } = useSubmittableDraft(
    `task-draft:${meeting.id}`,
    EMPTY_DRAFT,
    async ({ text, owner, dueDate }) => {
      onAdd();
      await createNote({ kind: 'task', text: text.trim(), owner, dueDate });
      playLightHaptic();
    },
  );
  const lengthError = useLengthError(draft.text, MAX_NOTE_LENGTH);
  const isFull = meeting.notes.length >= MAX_NOTES;
  const error = isFull ? t('meeting.noteLimit', { limit: MAX_NOTES }) : lengthError;

  return (
    <BottomBar>
      {draft.text !== '' && (
        <TaskChips
          people={listDistinctOwners(meeting.participants)}
          owner={draft.owner}
          dueDate={draft.dueDate}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      )}
      <Field error={error}>
        <MessageInput
          label={t('meeting.placeholder')}
          placeholder={t('meeting.placeholder')}
          sendLabel={t('addTask')}
          value={draft.text}
          submitBehavior="submit"
          returnKeyType="done"
          isInvalid={error !== null}
          isSendDisabled={error !== null}
          onChangeText={(text) => setDraft({ ...draft, text })}
          onSend={submitDraft}
        />
      </Field>
    </BottomBar>
  );
}
