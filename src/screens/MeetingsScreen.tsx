import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { MeetingListHeader, type ListScope } from '@/components/meetings/MeetingListHeader';
import { MeetingRow } from '@/components/meetings/MeetingRow';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { InvitationCards } from '@/components/team/InvitationCards';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useCreateMeeting } from '@/hooks/meetings/use-create-meeting';
import { useMeetingList } from '@/hooks/meetings/use-meeting';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useTheme } from '@/hooks/use-theme';
import { buildDayRows } from '@/utils/meetings/day-rows';

export function MeetingsScreen() {
  const { t } = useTranslation(['meetings', 'common']);
  const { spacing } = useTheme();
  const createMeeting = useCreateMeeting();
  const [scope, setScope] = useState<ListScope>('upcoming');
  const { data, error, refresh, loadMore, isLoadingMore } = useMeetingList(scope);
  const rows = useMemo(() => buildDayRows(data?.items ?? []), [data?.items]);
  const isFirstUse = data?.hasMeetings === false && scope === 'upcoming';
  const contentStyle = useScrollContentStyle(isFirstUse ? 'bar' : 'floatingButton');
  const createAction = { label: t('list.new'), onPress: () => createMeeting() };

  function renderEmptyList() {
    if (!data) return error ? <ErrorState error={error} onRetry={refresh} /> : <Skeleton />;
    const name = isFirstUse ? 'all' : scope;
    return (
      <EmptyState
        title={t(`empty.${name}.title`)}
        message={t(`empty.${name}.message`)}
        action={isFirstUse ? { ...createAction, icon: 'add' } : undefined}
      />
    );
  }

  return (
    <Screen>
      <LargeTitle title={t('common:tabs.meetings')} />
      <MeetingListHeader
        hasScopes={!isFirstUse}
        scope={scope}
        draftCount={data?.draftCount ?? 0}
        onChangeScope={setScope}
      />
      <FlatList
        key={scope}
        data={rows}
        keyExtractor={({ item }) => item.id}
        initialNumToRender={6}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item: row }) => <MeetingRow {...row} />}
        contentContainerStyle={contentStyle}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        onEndReached={loadMore}
        ListHeaderComponent={
          <>
            <SyncBanner />
            <InvitationCards style={{ marginBottom: spacing.cardGap }} />
          </>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={isLoadingMore ? <Skeleton rowCounts={[1]} /> : null}
      />
      {!isFirstUse && <FloatingButton {...createAction} />}
    </Screen>
  );
}
