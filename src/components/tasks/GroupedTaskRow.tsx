import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { createStyles } from '@/hooks/use-theme';
import type { GroupedTask } from '@/utils/tasks/task-groups';

import { TaskRow, type TaskRowProps } from './TaskRow';

/** A task as one segment of its group's card. The first segment carries the group's heading. */
export const GroupedTaskRow = memo(function GroupedTaskRow({
  group,
  isFirst,
  isLast,
  ...rowProps
}: GroupedTask & TaskRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      edgeColor={group === 'overdue' ? 'danger' : 'accent'}
    >
      {isFirst && (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.heading}>
          {t(`groups.${group}`)}
        </AppText>
      )}
      <TaskRow hasDivider={!isFirst} {...rowProps} />
    </CardSegment>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  heading: { paddingTop: spacing.md },
}));
