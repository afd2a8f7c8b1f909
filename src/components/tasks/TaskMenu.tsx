import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { useCopyText } from '@/hooks/use-copy-text';
import { useToast } from '@/hooks/use-toast';

interface TaskMenuProps {
  readonly task: Schemas['Task'];
  readonly onEdit: () => void;
}

export function TaskMenu({ task, onEdit }: TaskMenuProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const { deleteTask } = useTaskActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const copyText = useCopyText();
  const [isVisible, setIsVisible] = useState(false);

  function copyTask() {
    return copyText([task.title, task.description].filter(Boolean).join('\n'));
  }
  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: t('detail.deleteTitle'),
      message: t(task.noteId ? 'detail.deleteMessageWithNote' : 'detail.deleteMessage', {
        title: task.title,
      }),
      confirmLabel: t('detail.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Leaving first keeps the "no longer available" state from appearing during the write.
    navigation.goBack();
    await deleteTask(task);
    showToast({ message: t('detail.deleted') });
  });

  return (
    <>
      <IconButton
        icon="more-horiz"
        label={t('common:moreActions')}
        onPress={() => setIsVisible(true)}
      />
      <ActionSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={task.title}
        actions={[
          task.canEdit && { label: t('detail.edit'), icon: 'edit', onPress: onEdit },
          { label: t('detail.copy'), icon: 'content-copy', onPress: copyTask },
          task.canDelete && {
            label: t('detail.delete'),
            icon: 'delete',
            isDestructive: true,
            onPress: deletion.run,
          },
        ]}
      />
    </>
  );
}
