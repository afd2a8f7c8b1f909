import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useNoteActions } from '@/hooks/sync/use-write-actions';
import { useChoice, useConfirm } from '@/hooks/use-confirm';
import type { DialogChoice } from '@/stores/overlay-store';
import { findNoteTask, type NoteFields } from '@/sync/note-mutations';
import { isActiveTask } from '@/utils/tasks/filter-tasks';
import { getExcerpt } from '@/utils/truncate-text';

type Note = Schemas['Note'];
type Task = Schemas['Task'];
type TaskAction = Schemas['TaskAction'];

/** `saveNote` and `removeNote` resolve to false when the user dismisses their question. */
export function useNoteCommands(meeting: Schemas['Meeting']) {
  const { t } = useTranslation(['notes', 'common']);
  const { createNote, updateNote, deleteNote } = useNoteActions(meeting.id);
  const choose = useChoice();
  const confirm = useConfirm();

  const findTask = (note: Note) => findNoteTask(meeting, note);
  const findDisplayedNote = (note: Note) => meeting.notes.find(({ id }) => id === note.id);

  function chooseTaskAction(task: Task, cause: 'deleteNote' | 'changeKind') {
    const choices: DialogChoice<TaskAction>[] = [{ value: 'keep', label: t(`${cause}.keep`) }];
    if (task.canDelete) {
      choices.unshift({ value: 'delete', label: t(`${cause}.delete`), isDestructive: true });
    } else if (task.canEdit && isActiveTask(task)) {
      choices.unshift({ value: 'cancel', label: t(`${cause}.cancel`), isDestructive: true });
    }
    return choose({
      title: t(`${cause}.title`),
      message: t(`${cause}.taskMessage`, { text: getExcerpt(task.title) }),
      choices,
      cancelLabel: t('common:discardChanges.keepEditing'),
    });
  }

  /** Sends only `changes`, so that another participant's edit of a different field is kept. */
  async function saveNote(original: Note, changes: NoteFields): Promise<boolean> {
    if (Object.keys(changes).length === 0) return true;
    const note = findDisplayedNote(original);
    if (!note) {
      // Someone deleted the note during the edit. Adding it again keeps the typed text.
      await createNote({ ...original, ...changes });
      return true;
    }
    const task = findTask(note);
    const endsTask = task && changes.kind && changes.kind !== 'task';
    const taskAction = endsTask ? await chooseTaskAction(task, 'changeKind') : 'keep';
    if (taskAction) await updateNote(note, changes, taskAction);
    return taskAction !== null;
  }

  async function confirmDeletion(note: Note): Promise<TaskAction | null> {
    const task = findTask(note);
    if (task) return chooseTaskAction(task, 'deleteNote');
    const isConfirmed = await confirm({
      title: t('deleteNote.title'),
      message: t('deleteNote.message', { text: getExcerpt(note.text) }),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    return isConfirmed ? 'keep' : null;
  }

  async function removeNote(note: Note): Promise<boolean> {
    const taskAction = await confirmDeletion(note);
    if (taskAction) await deleteNote(note, taskAction);
    return taskAction !== null;
  }

  return { findTask, saveNote, removeNote };
}
