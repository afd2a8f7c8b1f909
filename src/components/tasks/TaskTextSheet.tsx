import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useTaskText } from '@/hooks/tasks/use-task-text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirmDiscard } from '@/hooks/use-discard-guard';

import { type TaskTextField, TaskTextFields } from './TaskTextFields';

interface TaskTextSheetProps {
  readonly task: Schemas['Task'];
  /** Null closes the sheet. */
  readonly focusedField: TaskTextField | null;
  readonly onClose: () => void;
}

export function TaskTextSheet({ task, focusedField, onClose }: TaskTextSheetProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const { updateTask } = useTaskActions();
  const confirmDiscard = useConfirmDiscard();
  const form = useTaskText(task);
  const save = useAsyncAction(async () => {
    const text = form.validateText();
    if (!text) return;
    await updateTask(task, text);
    onClose();
  });

  async function handleDismiss() {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible={focusedField !== null}
      title={t('detail.edit')}
      onClose={handleDismiss}
      onClosed={form.resetText}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={save.run} />}
    >
      <TaskTextFields form={form} focusedField={focusedField} />
    </Sheet>
  );
}
