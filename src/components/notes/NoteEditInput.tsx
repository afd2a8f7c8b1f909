import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { useNoteEdit } from '@/hooks/notes/use-note-edit';
import { createStyles } from '@/hooks/use-theme';

interface NoteEditInputProps {
  readonly meetingId: string;
  readonly original: Schemas['Note'];
}

/** Replaces the row of the note that is being edited. NoteEditBar has the other controls. */
export function NoteEditInput({ meetingId, original }: NoteEditInputProps) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const { values, textError, changeFields } = useNoteEdit(meetingId, original);
  return (
    <View style={styles.row}>
      <Field error={textError}>
        <Input
          autoFocus
          multiline
          label={t('editNote')}
          value={values.text}
          isInvalid={textError !== null}
          onChangeText={(text) => changeFields({ text })}
          style={styles.input}
        />
      </Field>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { paddingVertical: spacing.sm },
  input: { maxHeight: 132 },
}));
