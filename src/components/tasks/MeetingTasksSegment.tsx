import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { getMeetingResource } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useScrollToNewRow } from '@/hooks/tasks/use-scroll-to-new-row';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useTheme } from '@/hooks/use-theme';
import { type GroupedTask, groupMeetingTasks } from '@/utils/tasks/task-groups';

import { GroupedTaskRow } from './GroupedTaskRow';
import { MeetingTaskComposer } from './MeetingTaskComposer';

export function MeetingTasksSegment({ meeting }: { readonly meeting: Schemas['Meeting'] }) {
  const { t } = useTranslation('tasks');
  const { spacing } = useTheme();
  const { refetch } = useSnapshots();
  const contentStyle = useScrollContentStyle(meeting.canContribute ? 'bar' : 'window');
  const { listRef, handleContentSizeChange, requestScroll } = useScrollToNewRow<GroupedTask>();
  const rows = useMemo(() => groupMeetingTasks(meeting), [meeting]);
  return (
    <>
      <FlatList
        ref={listRef}
        data={rows}
        keyExtractor={({ task }) => task.id}
        initialNumToRender={8}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <GroupedTaskRow {...item} isInMeeting />}
        contentContainerStyle={[contentStyle, { paddingTop: spacing.md }]}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onContentSizeChange={handleContentSizeChange}
        refreshControl={<PullToRefresh onRefresh={() => refetch(getMeetingResource(meeting.id))} />}
        ListEmptyComponent={
          <EmptyState
            icon="check-box"
            title={t('meeting.emptyTitle')}
            message={t(meeting.canContribute ? 'meeting.emptyMessage' : 'meeting.emptyReadOnly')}
          />
        }
      />
      {meeting.canContribute && <MeetingTaskComposer meeting={meeting} onAdd={requestScroll} />}
    </>
  );
}
