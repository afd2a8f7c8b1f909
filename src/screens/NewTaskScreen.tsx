import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { TaskFieldRows } from '@/components/tasks/TaskFieldRows';
import { TaskTextFields } from '@/components/tasks/TaskTextFields';
import { TitleSuggestion } from '@/components/tasks/TitleSuggestion';
import { Banner } from '@/components/ui/Banner';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useTaskText } from '@/hooks/tasks/use-task-text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import type { StackScreenProps } from '@/navigation/types';
import { getDefaultTaskFields, type TaskFields } from '@/sync/task-mutations';

export function NewTaskScreen({ navigation }: StackScreenProps<'NewTask'>) {
  const { t } = useTranslation('tasks');
  const user = useCurrentUser();
  const { createTask } = useTaskActions();
  const showToast = useToast();
  const form = useTaskText({ title: '', description: null });
  const [editedFields, setEditedFields] = useState<TaskFields>({});
  const { allowLeaving } = useDiscardGuard(form.isDirty || Object.keys(editedFields).length > 0);
  const { organization } = user;
  const values = { ...getDefaultTaskFields(user), ...editedFields };

  function changeFields(fields: TaskFields) {
    setEditedFields({ ...editedFields, ...fields });
  }

  const save = useAsyncAction(async () => {
    const text = form.validateText();
    if (!text) return;
    const task = await createTask({ ...editedFields, ...text });
    allowLeaving();
    navigation.goBack();
    // The list's filters may exclude the new task, so the toast links to it.
    showToast({
      message: t('form.added'),
      action: {
        label: t('form.view'),
        onPress: () => navigation.navigate('Task', { taskId: task.id }),
      },
    });
  });

  return (
    <FormScreen
      header={<HeaderBar title={t('form.title')} leading="close" />}
      footer={
        <BottomBar>
          <Button label={t('form.save')} isLoading={save.isPending} onPress={save.run} />
        </BottomBar>
      }
    >
      <SyncBanner />
      <TaskTextFields
        form={form}
        focusedField="title"
        suggestion={
          <TitleSuggestion
            title={form.titleField.value}
            owner={values.owner}
            dueDate={values.dueDate}
            onApply={({ title, ...fields }) => {
              form.titleField.onChangeText(title);
              changeFields(fields);
            }}
          />
        }
      />
      <TaskFieldRows values={values} organizationId={organization.id} onChange={changeFields} />
      <Banner
        icon="visibility"
        message={
          organization.name
            ? t('form.visibleToOrganization', { organization: organization.name })
            : t('form.visibleToTeam')
        }
      />
    </FormScreen>
  );
}
