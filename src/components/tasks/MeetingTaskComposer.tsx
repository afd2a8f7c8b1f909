import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { TaskChips } from '@/components/notes/TaskChips';
import { BottomBar } from '@/components/ui/BottomBar';
import { Field } from '@/components/ui/Field';
import { MessageInput } from '@/components/ui/MessageInput';
import { MAX_NOTE_LENGTH, MAX_NOTES } from '@/constants/limits';
import { useNoteActions } from '@/hooks/sync/use-write-actions';
import { useTaskParser } from '@/hooks/notes/use-task-parser';
import { useLengthError } from '@/hooks/use-length-error';
import { useSubmittableDraft } from '@/hooks/use-submittable-draft';
import { playLightHaptic } from '@/services/haptics';
import {
  EMPTY_TASK_DRAFT,
  getDraftNames,
  resolveTask,
  type TaskDraft,
} from '@/utils/notes/note-draft';
import { listDistinctOwners } from '@/utils/tasks/task-owners';

interface MeetingTaskComposerProps {
  readonly meeting: Schemas['Meeting'];
  readonly onAdd: () => void;
}

/** Adds a task note without an agenda item, so that the task is in the minutes too. */
export function MeetingTaskComposer({ meeting, onAdd }: MeetingTaskComposerProps) {
  const { t } = useTranslation(['tasks', 'notes']);
  const { createNote } = useNoteActions(meeting.id);
  const people = useMemo(() => listDistinctOwners(meeting.participants), [meeting.participants]);
  const parseTask = useTaskParser(people);
  const readTask = (input: TaskDraft) => resolveTask(input, parseTask(input.text, true));
  const { draft, setDraft, submitDraft } = useSubmittableDraft(
    getDraftNames(meeting.id).task,
    EMPTY_TASK_DRAFT,
    async (submittedDraft) => {
      onAdd();
      await createNote({ kind: 'task', ...readTask(submittedDraft) });
      playLightHaptic();
    },
  );
  const task = readTask(draft);
  const lengthError = useLengthError(draft.text, MAX_NOTE_LENGTH);
  const isFull = meeting.notes.length >= MAX_NOTES;
  const error = isFull ? t('meeting.noteLimit', { limit: MAX_NOTES }) : lengthError;

  return (
    <BottomBar>
      {draft.text !== '' && (
        <TaskChips
          people={people}
          owner={task.owner}
          dueDate={task.dueDate}
          onChange={(changes) => setDraft({ ...draft, ...changes })}
        />
      )}
      <Field error={error}>
        <MessageInput
          label={t('meeting.placeholder')}
          placeholder={t('meeting.placeholder')}
          caption={
            task.text === draft.text.trim() ? undefined : t('notes:savedAs', { text: task.text })
          }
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
