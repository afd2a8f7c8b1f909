import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import type { useTaskList } from '@/hooks/tasks/use-task';

/** Offline, a notice that the list is incomplete. Online, a button that loads the next page. */
export function TaskListFooter({ list }: { readonly list: ReturnType<typeof useTaskList> }) {
  const { t } = useTranslation('tasks');
  const isOnline = useIsOnline();
  if (list.isPartial || (list.hasMore && !isOnline)) {
    return (
      <AppText variant="caption" color="textMuted" align="center">
        {t('list.partial')}
      </AppText>
    );
  }
  if (!list.hasMore) return null;
  return (
    <Button
      variant="text"
      label={t('list.loadMore')}
      isLoading={list.isLoadingMore}
      onPress={list.loadMore}
    />
  );
}
