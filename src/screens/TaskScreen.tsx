import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { TaskDetail } from '@/components/tasks/TaskDetail';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { POLL_INTERVAL_MS } from '@/constants/polling';
import { useTask } from '@/hooks/tasks/use-task';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import type { StackScreenProps } from '@/navigation/types';

export function TaskScreen({ navigation, route }: StackScreenProps<'Task'>) {
  const { t } = useTranslation(['tasks', 'common']);
  const contentStyle = useScrollContentStyle('window');
  const { data: task, error, refresh } = useTask(route.params.taskId, POLL_INTERVAL_MS);
  if (task) return <TaskDetail key={task.id} task={task} onRefresh={refresh} />;

  function renderPlaceholder() {
    if (!error) return <Skeleton rowCounts={[5, 2]} />;
    if (error.code !== 'not_found') return <ErrorState error={error} onRetry={refresh} />;
    return (
      <EmptyState
        icon="search-off"
        title={t('detail.missingTitle')}
        message={t('detail.missingMessage')}
        action={{ label: t('common:goBack'), onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Screen>
      <HeaderBar title={t('detail.title')} />
      <ScrollView contentContainerStyle={contentStyle}>{renderPlaceholder()}</ScrollView>
    </Screen>
  );
}
