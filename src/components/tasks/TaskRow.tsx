import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { Schemas } from '@/api/types';
import { PendingMark } from '@/components/sync/PendingMark';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Row } from '@/components/ui/Row';
import { useTheme } from '@/hooks/use-theme';
import { getProjectColor } from '@/utils/palette';
import { isActiveTask } from '@/utils/tasks/filter-tasks';

import { TaskCheckbox } from './TaskCheckbox';
import { TaskSummary, type TaskSummaryProps } from './TaskSummary';

export interface TaskRowProps extends TaskSummaryProps {
  readonly hasDivider?: boolean;
  readonly onToggle?: (task: Schemas['Task']) => void;
}

export const TaskRow = memo(function TaskRow({
  hasDivider,
  onToggle,
  ...summaryProps
}: TaskRowProps) {
  const { task } = summaryProps;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isClosed = !isActiveTask(task);
  return (
    <Row
      hasDivider={hasDivider}
      stripeColor={task.project ? getProjectColor(task.project.id) : colors.divider}
      leadingControl={<TaskCheckbox task={task} onToggle={onToggle} />}
      accessory={
        <>
          <PendingMark recordId={task.id} />
          <Avatar person={task.owner} isLabelled />
        </>
      }
      onPress={() => navigation.navigate('Task', { taskId: task.id })}
    >
      <AppText color={isClosed ? 'textMuted' : 'text'} isStruckThrough={isClosed} numberOfLines={3}>
        {task.title}
      </AppText>
      <TaskSummary {...summaryProps} />
    </Row>
  );
});
