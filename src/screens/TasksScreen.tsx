import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { SyncBanner } from '@/components/sync/SyncBanner';
import { GroupedTaskRow } from '@/components/tasks/GroupedTaskRow';
import { TaskCountFilters } from '@/components/tasks/TaskCountFilters';
import { TaskFilterChips } from '@/components/tasks/TaskFilterChips';
import { TaskListFooter } from '@/components/tasks/TaskListFooter';
import { TaskListMenu } from '@/components/tasks/TaskListMenu';
import { TaskListPlaceholder } from '@/components/tasks/TaskListPlaceholder';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useTaskList } from '@/hooks/tasks/use-task';
import { useToggledTasks } from '@/hooks/tasks/use-toggled-tasks';
import { useAreRowsDeferred } from '@/hooks/use-are-rows-deferred';
import { useToday } from '@/hooks/use-now';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';
import type { TabScreenProps } from '@/navigation/types';
import {
  buildTaskFilters,
  DEFAULT_SELECTION,
  type FilterSelection,
  getEmptyListReason,
} from '@/utils/tasks/task-filter-selection';
import { groupListedTasks } from '@/utils/tasks/task-groups';

const VISIBLE_ROW_COUNT = 8;

export function TasksScreen({ navigation }: TabScreenProps<'Tasks'>) {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const contentStyle = useScrollContentStyle('floatingButton');
  const today = useToday();
  const [selection, storeSelection] = useStoredValue('task-filters', DEFAULT_SELECTION);
  const filters = buildTaskFilters(selection);
  const list = useTaskList(filters);
  const { toggledTasks, addToggledTask, clearToggledTasks } = useToggledTasks();
  const tasks = list.data?.items;
  const rows = useMemo(
    () => groupListedTasks(tasks ?? [], toggledTasks, { status: selection.status, today }),
    [tasks, toggledTasks, selection.status, today],
  );
  // After a change of filter, FlatList would replace its whole window of rows in one render.
  const areRowsDeferred = useAreRowsDeferred(
    JSON.stringify(filters),
    rows.length > VISIBLE_ROW_COUNT,
  );
  const hasNoTasks = list.data && getEmptyListReason(selection, list.data.counts) === 'noTasks';

  const changeSelection = useCallback(
    (nextSelection: FilterSelection) => {
      clearToggledTasks();
      storeSelection(nextSelection);
    },
    [clearToggledTasks, storeSelection],
  );

  function addTask() {
    navigation.navigate('NewTask');
  }

  return (
    <Screen>
      <LargeTitle title={t('common:tabs.tasks')} actions={<TaskListMenu filters={filters} />} />
      <SyncBanner style={styles.banner} />
      <FlatList
        data={areRowsDeferred ? rows.slice(0, VISIBLE_ROW_COUNT) : rows}
        keyExtractor={({ task }) => task.id}
        initialNumToRender={VISIBLE_ROW_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => (
          <GroupedTaskRow
            {...item}
            isJustToggled={toggledTasks.includes(item.task)}
            onToggle={addToggledTask}
          />
        )}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={<PullToRefresh onRefresh={list.refresh} />}
        onEndReached={areRowsDeferred ? undefined : list.loadMore}
        ListHeaderComponent={
          hasNoTasks ? null : (
            <View style={styles.filters}>
              <TaskCountFilters
                counts={list.data?.counts}
                selection={selection}
                onChange={changeSelection}
              />
              <TaskFilterChips selection={selection} onChange={changeSelection} />
            </View>
          )
        }
        ListEmptyComponent={
          <TaskListPlaceholder
            list={list}
            selection={selection}
            onAddTask={addTask}
            onClearFilters={() => changeSelection(DEFAULT_SELECTION)}
          />
        }
        ListFooterComponent={<TaskListFooter list={list} />}
      />
      {!hasNoTasks && <FloatingButton label={t('addTask')} onPress={addTask} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen },
  filters: { gap: spacing.sm, marginBottom: spacing.sm },
}));
