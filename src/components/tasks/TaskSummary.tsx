import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useDueDateLabel } from '@/hooks/tasks/use-due-date-label';
import { useToday } from '@/hooks/use-now';
import { countDaysBetween } from '@/utils/calendar-date';
import { joinDetails } from '@/utils/formatters';
import { getFirstName } from '@/utils/person';
import { isActiveTask, isOverdueTask } from '@/utils/tasks/filter-tasks';

export interface TaskSummaryProps {
  readonly task: Schemas['Task'];
  /** Names the owner instead of the source meeting. */
  readonly isInMeeting?: boolean;
  readonly isJustToggled?: boolean;
}

/** A task row's second line: "3 days late · In progress · 2 comments". */
export function TaskSummary({ task, isInMeeting, isJustToggled }: TaskSummaryProps) {
  const { t } = useTranslation('tasks');
  const formatDueDate = useDueDateLabel();
  const today = useToday();
  const overdueDayCount =
    task.dueDate && isOverdueTask(task, today) ? countDaysBetween(task.dueDate, today) : 0;

  function describeTask(): string {
    if (isJustToggled && task.status === 'done') return t('doneJustNow');
    const hasDueDateLabel = isActiveTask(task) && overdueDayCount === 0;
    const progress = joinDetails([
      task.status !== 'open' && t(`status.${task.status}`),
      task.commentCount > 0 && t('commentCount', { count: task.commentCount }),
    ]);
    const hasMeetingLabel = !isInMeeting && (!progress || !isActiveTask(task));
    return joinDetails([
      isInMeeting && getFirstName(task.owner),
      hasDueDateLabel && task.dueDate && formatDueDate(task.dueDate),
      progress,
      hasMeetingLabel && task.meeting?.title,
    ]);
  }

  const details = describeTask();
  if (!details && overdueDayCount === 0) return null;
  return (
    <AppText variant="caption" color="textMuted" numberOfLines={2}>
      {overdueDayCount > 0 && (
        <AppText variant="caption" color="danger" weight="semibold">
          {t('due.late', { count: overdueDayCount })}
        </AppText>
      )}
      {overdueDayCount > 0 && details ? ` · ${details}` : details}
    </AppText>
  );
}
