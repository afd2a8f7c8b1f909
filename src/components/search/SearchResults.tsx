import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { CardSegment } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useSearch } from '@/hooks/use-search';
import { useTheme } from '@/hooks/use-theme';
import { isSameGroup } from '@/utils/search';

import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  readonly query: string;
  readonly kind: Schemas['SearchResultKind'] | undefined;
  readonly onClearKind: () => void;
  readonly onOpenResult: (result: Schemas['SearchResult']) => void;
}

export function SearchResults({ query, kind, onClearKind, onOpenResult }: SearchResultsProps) {
  const { t } = useTranslation(['search', 'common']);
  const { colors } = useTheme();
  const contentStyle = useScrollContentStyle('window');
  const getErrorMessage = useErrorMessage();
  const { results, searchedQuery, error, refresh, isLoadingMore, loadMore } = useSearch(
    query,
    kind,
  );

  function renderEmptyState() {
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    if (!results) return <Skeleton />;
    return (
      <EmptyState
        icon="search-off"
        title={t('noResults.title')}
        message={t('noResults.message', { query: searchedQuery })}
        action={kind && { label: t('noResults.clearKind'), variant: 'soft', onPress: onClearKind }}
      />
    );
  }

  function renderFooter() {
    if (isLoadingMore) {
      return <ActivityIndicator aria-label={t('common:loading')} color={colors.accent} />;
    }
    if (!error || !results?.length) return null;
    const action = { label: t('common:retry'), onPress: refresh };
    return <Banner tone="danger" message={getErrorMessage(error)} action={action} />;
  }

  return (
    <FlatList
      // A new search starts at the top.
      key={`${kind}:${searchedQuery}`}
      data={results}
      keyExtractor={(result) => `${result.kind}:${result.id}`}
      contentContainerStyle={contentStyle}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={refresh} />}
      onEndReached={loadMore}
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item, index }) => {
        const isFirst = !isSameGroup(item, results?.[index - 1]);
        return (
          <CardSegment isFirst={isFirst} isLast={!isSameGroup(item, results?.[index + 1])}>
            {isFirst && <GroupHeader meeting={item.meeting} />}
            <SearchResultRow result={item} hasDivider={!isFirst} onPress={onOpenResult} />
          </CardSegment>
        );
      }}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
    />
  );
}

function GroupHeader({ meeting }: Pick<Schemas['SearchResult'], 'meeting'>) {
  const { t } = useTranslation('search');
  const { formatDate } = useFormatters();
  return (
    <CardHeader
      title={meeting?.title ?? t('otherTasks')}
      trailing={
        meeting?.startsAt && (
          <AppText variant="caption" color="textMuted">
            {formatDate(meeting.startsAt)}
          </AppText>
        )
      }
    />
  );
}
