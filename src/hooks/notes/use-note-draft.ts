import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useNoteActions } from '@/hooks/sync/use-write-actions';
import { useErrorToast } from '@/hooks/use-toast';
import { playLightHaptic } from '@/services/haptics';
import type { NewNote } from '@/sync/note-mutations';
import { EMPTY_DRAFT, getDraftNames, restoreDraft, type NoteDraft } from '@/utils/notes/note-draft';

/** The composer's draft, which is stored per meeting. */
export function useNoteDraft(meetingId: string) {
  const [draft, setDraft, getDraft] = useStoredValue(getDraftNames(meetingId).note, EMPTY_DRAFT);
  const { createNote } = useNoteActions(meetingId);
  const showError = useErrorToast();

  function changeDraft(changes: Partial<NoteDraft>): void {
    setDraft({ ...getDraft(), ...changes });
  }

  /**
   * Empties the draft without waiting, so that the next keystroke starts the next note. Storage
   * runs its writes in order, so it has the note before it drops the draft.
   */
  async function submitDraft(note: NewNote): Promise<void> {
    const submittedDraft = getDraft();
    // A second press in the same frame finds the draft empty.
    if (submittedDraft.text === '') return;
    const storageWrite = createNote(note);
    // isPrivate stays set, so that the next note is not shared by mistake.
    setDraft(submittedDraft.isPrivate ? { ...EMPTY_DRAFT, isPrivate: true } : undefined);
    try {
      await storageWrite;
      playLightHaptic();
    } catch (error) {
      setDraft(restoreDraft(submittedDraft, getDraft()));
      showError(error);
    }
  }

  return { draft, changeDraft, submitDraft };
}
