import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useErrorToast } from '@/hooks/use-toast';
import { playLightHaptic } from '@/services/haptics';
import type { TaskFields } from '@/sync/task-mutations';

import { TaskFieldRows } from './TaskFieldRows';

const STATUSES = ['open', 'inProgress', 'done', 'cancelled'] as const;

/** A saved task's status and fields. Each change is queued at once. */
export function TaskProperties({ task }: { readonly task: Schemas['Task'] }) {
  const { t } = useTranslation('tasks');
  const { updateTask } = useTaskActions();
  const showError = useErrorToast();

  function saveFields(fields: TaskFields) {
    if (fields.status === 'done') playLightHaptic();
    updateTask(task, fields).catch(showError);
  }

  return (
    <>
      {!task.canEdit && <Banner icon="lock-outline" message={t('detail.readOnly')} />}
      <SegmentedControl
        label={t('fields.status')}
        options={STATUSES.map((status) => ({
          value: status,
          label: t(`status.${status}`),
          selectedColor: status === 'done' ? 'success' : undefined,
        }))}
        value={task.status}
        isDisabled={!task.canEdit}
        onChange={(status) => saveFields({ status })}
      />
      <TaskFieldRows
        values={task}
        organizationId={task.organizationId}
        meeting={task.meeting}
        isReadOnly={!task.canEdit}
        onChange={saveFields}
      />
    </>
  );
}
