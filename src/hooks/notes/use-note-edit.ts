// An edit is stored like a draft, so it survives row recycling, leaving the screen and a restart.
// The note and the changes are separate values, so that a keystroke does not render the list.
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { MAX_NOTE_LENGTH } from '@/constants/limits';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useLengthError } from '@/hooks/use-length-error';
import type { NoteFields } from '@/sync/note-mutations';
import { selectChangedFields } from '@/sync/write-context';
import { getDraftNames } from '@/utils/notes/note-draft';

const NO_CHANGES: NoteFields = {};

/** The note that is being edited, as it was when editing began. */
export function useEditedNote(meetingId: string) {
  return useStoredValue<Schemas['Note'] | null>(getDraftNames(meetingId).editedNote, null);
}

/** `changes` has only the fields that differ from `original`. */
export function useNoteEdit(meetingId: string, original: Schemas['Note']) {
  const { t } = useTranslation();
  const [fields, setFields, getFields] = useStoredValue(
    getDraftNames(meetingId).editedFields,
    NO_CHANGES,
  );
  const [, setEditedNote] = useEditedNote(meetingId);
  const values = { ...original, ...fields };
  const text = values.text.trim();
  const lengthError = useLengthError(text, MAX_NOTE_LENGTH);
  const changes: NoteFields = selectChangedFields(original, { ...fields, text });

  function changeFields(newFields: NoteFields): void {
    setFields({ ...getFields(), ...newFields });
  }

  function closeEditor(): void {
    setEditedNote(undefined);
    setFields(undefined);
  }

  const textError = text === '' ? t('required') : lengthError;
  return { values, changes, textError, changeFields, closeEditor };
}
