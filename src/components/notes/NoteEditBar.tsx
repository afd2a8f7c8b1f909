import { useNavigation } from '@react-navigation/native';
import { useImperativeHandle, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useNoteCommands } from '@/hooks/notes/use-note-commands';
import { useNoteEdit } from '@/hooks/notes/use-note-edit';
import { useSectionTitle } from '@/hooks/notes/use-section-title';
import { useTaskParser } from '@/hooks/notes/use-task-parser';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCopyText } from '@/hooks/use-copy-text';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';
import { createStyles } from '@/hooks/use-theme';
import type { NoteSection } from '@/utils/notes/note-rows';

import { KindControl } from './KindControl';
import { MotionButton } from './MotionButton';
import { TaskChips } from './TaskChips';
import { ToolbarButton } from './ToolbarButton';

export interface NoteEditBarHandle {
  /** Resolves to whether the edit was saved and the editor closed. */
  readonly saveEdit: () => Promise<boolean>;
}

interface NoteEditBarProps {
  readonly ref: Ref<NoteEditBarHandle>;
  readonly meeting: Schemas['Meeting'];
  readonly original: Schemas['Note'];
  readonly people: readonly Schemas['Person'][];
  readonly sections: readonly NoteSection[];
  readonly onMoved: () => void;
}

/** Replaces the composer during an edit, so that its controls are above the keyboard. */
export function NoteEditBar({ ref, meeting, original, people, ...props }: NoteEditBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['notes', 'common']);
  const navigation = useNavigation();
  const getSectionTitle = useSectionTitle();
  const parseTask = useTaskParser(people);
  const confirmDiscard = useConfirmDiscard();
  const { findTask, saveNote, removeNote } = useNoteCommands(meeting);
  const copyText = useCopyText();
  const { values, changes, textError, changeFields, closeEditor } = useNoteEdit(
    meeting.id,
    original,
  );
  const [isMoveSheetVisible, setIsMoveSheetVisible] = useState(false);
  const { run } = useAsyncAction((command: () => Promise<unknown>) => command());
  const task = findTask(original);

  /** Resolves to whether `command` completed, and then closes the editor. */
  async function runAndClose(command: () => Promise<boolean>): Promise<boolean> {
    let isComplete = false;
    await run(async () => {
      isComplete = await command();
    });
    if (isComplete) closeEditor();
    return isComplete;
  }

  async function saveEdit(): Promise<boolean> {
    return textError === null && runAndClose(() => saveNote(original, changes));
  }

  useImperativeHandle(ref, () => ({ saveEdit }));

  function changeKind(kind: Schemas['NoteKind']) {
    const parsedTask = kind === 'task' && !values.owner ? parseTask(values.text, true) : null;
    changeFields({
      kind,
      ...(parsedTask && { owner: parsedTask.owner, dueDate: parsedTask.dueDate }),
    });
  }

  async function saveMove() {
    if (changes.agendaItemId !== undefined && (await saveEdit())) props.onMoved();
  }

  async function cancelEdit() {
    if (changes.text === undefined || (await confirmDiscard())) closeEditor();
  }

  return (
    <BottomBar>
      {values.kind === 'task' && (
        <TaskChips
          people={people}
          owner={values.owner}
          dueDate={values.dueDate}
          onChange={changeFields}
        />
      )}
      {values.kind === 'decision' && (
        <View style={styles.row}>
          <MotionButton
            people={people}
            value={values.motion}
            onChange={(motion) => changeFields({ motion })}
          />
        </View>
      )}
      <KindControl value={values.kind} isPrivate={values.isPrivate} onChange={changeKind} />
      <View style={styles.row}>
        <ToolbarButton
          icon="delete-outline"
          color="danger"
          label={t('common:delete')}
          aria-label={t('deleteNote.action')}
          onPress={() => runAndClose(() => removeNote(original))}
        />
        <ToolbarButton
          icon="content-copy"
          label={t('common:copy')}
          onPress={() => copyText(values.text)}
        />
        {props.sections.length > 1 && (
          <ToolbarButton
            icon="low-priority"
            label={t('move')}
            aria-label={t('moveNote')}
            isDisabled={textError !== null}
            onPress={() => setIsMoveSheetVisible(true)}
          />
        )}
        {task && (
          <ToolbarButton
            icon="open-in-new"
            label={t('open')}
            aria-label={t('openTask')}
            onPress={async () => {
              if (await saveEdit()) navigation.navigate('Task', { taskId: task.id });
            }}
          />
        )}
        <View style={styles.buttons}>
          <Button variant="text" size="compact" label={t('common:cancel')} onPress={cancelEdit} />
          <Button
            size="compact"
            label={t('common:save')}
            isDisabled={textError !== null}
            onPress={saveEdit}
          />
        </View>
      </View>
      <OptionSheet
        isVisible={isMoveSheetVisible}
        onClose={() => setIsMoveSheetVisible(false)}
        title={t('moveNote')}
        options={props.sections.map((section) => ({
          value: section.id,
          label: getSectionTitle(section),
        }))}
        value={values.agendaItemId}
        onSelect={(agendaItemId) => changeFields({ agendaItemId })}
        onClosed={saveMove}
      />
    </BottomBar>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
}));
