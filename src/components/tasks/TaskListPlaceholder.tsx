import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import type { ResourceResult } from '@/hooks/sync/use-resource';
import { type FilterSelection, getEmptyListReason } from '@/utils/tasks/task-filter-selection';

interface TaskListPlaceholderProps {
  readonly list: ResourceResult<Schemas['TaskPage']>;
  readonly selection: FilterSelection;
  readonly onAddTask: () => void;
  readonly onClearFilters: () => void;
}

/** What the Tasks tab shows without rows: a skeleton, an error or the reason for the empty list. */
export function TaskListPlaceholder({
  list,
  selection,
  onAddTask,
  onClearFilters,
}: TaskListPlaceholderProps) {
  const { t } = useTranslation('tasks');
  if (list.isLoading) return <Skeleton rowCounts={[1, 3, 2]} />;
  if (!list.data) return <ErrorState error={list.error} onRetry={list.refresh} />;

  const reason = getEmptyListReason(selection, list.data.counts);
  const actions = {
    noTasks: { label: t('addTask'), icon: 'add', onPress: onAddTask },
    noOpenTasks: undefined,
    noMatches: { label: t('filters.clearAll'), variant: 'soft', onPress: onClearFilters },
  } as const;
  return (
    <EmptyState
      icon={reason === 'noMatches' ? 'filter-list' : 'check-box'}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={actions[reason]}
    />
  );
}
