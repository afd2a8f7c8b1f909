import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useStoredValueReader } from '@/hooks/sync/use-stored-value';
import { useChoice } from '@/hooks/use-confirm';
import type { MeetingSegment, StackScreenProps } from '@/navigation/types';
import type { NoteFields } from '@/sync/note-mutations';
import { selectChangedFields } from '@/sync/write-context';
import { getDraftNames, type NoteDraft, type TaskDraft } from '@/utils/notes/note-draft';
import { getExcerpt } from '@/utils/truncate-text';

interface UnsavedInput {
  readonly kind: 'draft' | 'edit';
  readonly text: string;
  readonly segment: MeetingSegment;
}

/**
 * Returns a function that resolves to whether to continue without the meeting's draft or open edit.
 * Private notes are ignored, since they never reach the minutes.
 */
export function useConfirmDraftsOmitted(meetingId: string): () => Promise<boolean> {
  const { t } = useTranslation('minutes');
  const navigation = useNavigation<StackScreenProps<'Meeting'>['navigation']>();
  const choose = useChoice();
  const readValue = useStoredValueReader();

  function findUnsavedInput(): UnsavedInput | null {
    const names = getDraftNames(meetingId);
    const note = readValue<Schemas['Note']>(names.editedNote);
    const fields = readValue<NoteFields>(names.editedFields) ?? {};
    if (note && !note.isPrivate && Object.keys(selectChangedFields(note, fields)).length > 0) {
      return { kind: 'edit', text: note.text, segment: 'notes' };
    }
    const noteDraft = readValue<NoteDraft>(names.note);
    if (noteDraft?.text.trim() && !noteDraft.isPrivate) {
      return { kind: 'draft', text: noteDraft.text, segment: 'notes' };
    }
    const taskDraft = readValue<TaskDraft>(names.task);
    return taskDraft?.text.trim()
      ? { kind: 'draft', text: taskDraft.text, segment: 'tasks' }
      : null;
  }

  return async () => {
    const input = findUnsavedInput();
    if (!input) return true;
    const choice = await choose({
      title: t(`finish.${input.kind}.title`),
      message: t(`finish.${input.kind}.message`, { text: getExcerpt(input.text.trim()) }),
      choices: [
        { value: 'show', label: t('finish.keepWriting') },
        { value: 'omit', label: t('finish.omit') },
      ],
    });
    if (choice === 'show') navigation.setParams({ segment: input.segment });
    return choice === 'omit';
  };
}
