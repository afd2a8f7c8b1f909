import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { useNoteCommands } from '@/hooks/notes/use-note-commands';
import { useCopyText } from '@/hooks/use-copy-text';
import { getDisplayName } from '@/utils/person';

interface ReadOnlyNoteSheetProps {
  readonly meeting: Schemas['Meeting'];
  /** Null hides the sheet. */
  readonly note: Schemas['Note'] | null;
  readonly onClose: () => void;
}

/** The actions on a note that the user cannot edit. */
export function ReadOnlyNoteSheet({ meeting, note, onClose }: ReadOnlyNoteSheetProps) {
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const { findTask } = useNoteCommands(meeting);
  const copyText = useCopyText();
  const task = note && findTask(note);
  return (
    <ActionSheet
      isVisible={note !== null}
      onClose={onClose}
      title={note?.author ? t('writtenBy', { name: getDisplayName(note.author) }) : t('kind.note')}
      actions={[
        note !== null && {
          label: t('common:copy'),
          icon: 'content-copy',
          onPress: () => copyText(note.text),
        },
        task
          ? {
              label: t('openTask'),
              icon: 'open-in-new',
              onPress: () => navigation.navigate('Task', { taskId: task.id }),
            }
          : false,
      ]}
    />
  );
}
