import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { Schemas } from '@/api/types';
import { RecentSearches } from '@/components/search/RecentSearches';
import { SearchResults } from '@/components/search/SearchResults';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useConnectivity } from '@/hooks/sync/use-connectivity';
import { useStoredValue } from '@/hooks/sync/use-stored-value';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';
import type { StackScreenProps } from '@/navigation/types';
import { addRecentSearch, findExceededLimit, getResultRoute, normalizeQuery } from '@/utils/search';

const FILTERS = ['all', 'note', 'decision', 'task', 'agendaItem', 'minutes', 'meeting'] as const;

export function SearchScreen({ navigation }: StackScreenProps<'Search'>) {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const contentStyle = useScrollContentStyle('window');
  const isNetworkConnected = useConnectivity((state) => state.isNetworkConnected);
  const [recentSearches, setRecentSearches] = useStoredValue<string[]>('recent-searches', []);
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = normalizeQuery(text);
  const exceededLimit = findExceededLimit(query);
  const canSearch = isNetworkConnected && query !== '' && !exceededLimit;

  function storeRecentSearch() {
    if (canSearch) setRecentSearches(addRecentSearch(recentSearches, query));
  }

  const openResult = useLatestCallback((result: Schemas['SearchResult']) => {
    storeRecentSearch();
    Keyboard.dismiss();
    const { name, params } = getResultRoute(result);
    navigation.dispatch(CommonActions.navigate(name, params));
  });

  function renderPlaceholder() {
    if (!isNetworkConnected) {
      return (
        <EmptyState icon="cloud-off" title={t('offline.title')} message={t('offline.message')} />
      );
    }
    if (exceededLimit) {
      const message = t(`tooLong.${exceededLimit.unit}`, { limit: exceededLimit.limit });
      return <EmptyState icon="search-off" title={t('tooLong.title')} message={message} />;
    }
    if (recentSearches.length === 0) {
      return <EmptyState icon="search" title={t('start.title')} message={t('start.message')} />;
    }
    return (
      <RecentSearches
        queries={recentSearches}
        onSelect={setText}
        onClear={() => setRecentSearches(undefined)}
      />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <View style={styles.header}>
        <View style={styles.fieldRow}>
          <View style={styles.field}>
            <SearchField
              autoFocus
              label={t('field')}
              value={text}
              onChangeText={setText}
              onSubmitEditing={storeRecentSearch}
            />
          </View>
          <Button variant="text" label={t('common:cancel')} onPress={navigation.goBack} />
        </View>
        <ChipRow label={t('filters.label')}>
          {FILTERS.map((value) => (
            <Chip
              key={value}
              label={t(`filters.${value}`)}
              isSelected={value === filter}
              onPress={() => setFilter(value)}
            />
          ))}
        </ChipRow>
      </View>
      {canSearch ? (
        <SearchResults
          query={query}
          kind={filter === 'all' ? undefined : filter}
          onClearKind={() => setFilter('all')}
          onOpenResult={openResult}
        />
      ) : (
        <ScrollView contentContainerStyle={contentStyle} keyboardShouldPersistTaps="handled">
          {renderPlaceholder()}
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.xs },
  fieldRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
  field: { flex: 1 },
}));
