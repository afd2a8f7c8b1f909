import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Checkbox } from '@/components/ui/Checkbox';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useErrorToast, useToast } from '@/hooks/use-toast';
import { playLightHaptic } from '@/services/haptics';

type Task = Schemas['Task'];

interface TaskCheckboxProps {
  readonly task: Task;
  /** Receives the task with its new status, before a filtered list drops it. */
  readonly onToggle?: (task: Task) => void;
}

/** Completes or reopens the task, and offers Undo, which restores the previous status. */
export function TaskCheckbox({ task, onToggle }: TaskCheckboxProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { updateTask } = useTaskActions();
  const showToast = useToast();
  const showError = useErrorToast();

  async function toggleTask(isDone: boolean) {
    const status = isDone ? 'done' : 'open';
    if (isDone) playLightHaptic();
    onToggle?.({ ...task, status });
    const updatedTask = await updateTask(task, { status });
    showToast({
      message: t(isDone ? 'markedDone' : 'reopened'),
      action: {
        label: t('common:undo'),
        onPress: () => updateTask(updatedTask, { status: task.status }).catch(showError),
      },
    });
  }

  return (
    <Checkbox
      label={task.title}
      isChecked={task.status === 'done'}
      isDisabled={!task.canEdit || task.status === 'cancelled'}
      onChange={(isDone) => toggleTask(isDone).catch(showError)}
    />
  );
}
