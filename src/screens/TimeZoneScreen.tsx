import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { getTimeZonesResource } from '@/api/organizations';
import { CardSegment } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Field } from '@/components/ui/Field';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { OptionRow } from '@/components/ui/OptionSheet';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useResource } from '@/hooks/sync/use-resource';
import { useOrganization, useOrganizationActions } from '@/hooks/team/use-organization';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useLanguage } from '@/hooks/use-language';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';
import type { StackScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/formatters';
import { searchTimeZones } from '@/utils/team/time-zones';

export function TimeZoneScreen({ navigation }: StackScreenProps<'TimeZone'>) {
  const styles = useStyles();
  const { t } = useTranslation('team');
  const offlineReason = useOfflineReason();
  const contentStyle = useScrollContentStyle('window');
  const savedId = useOrganization().data?.timeZone ?? '';
  const { updateOrganization } = useOrganizationActions();
  const { data, error, refresh } = useResource(getTimeZonesResource(useLanguage()));
  const [query, setQuery] = useState('');
  const [pressedId, setPressedId] = useState(savedId);
  const timeZones = searchTimeZones(data?.items ?? [], query, savedId);

  const save = useAsyncAction(async (timeZone: string) => {
    setPressedId(timeZone);
    await updateOrganization({ timeZone });
    if (navigation.isFocused()) navigation.goBack();
  });

  function renderEmptyList() {
    if (error && !data) return <ErrorState error={error} onRetry={refresh} />;
    if (!data) return <Skeleton rowCounts={[6]} hasHeaders={false} />;
    return (
      <EmptyState
        icon="public"
        title={t('timeZone.emptyTitle')}
        message={t('timeZone.emptyMessage')}
      />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <HeaderBar title={t('timeZone.title')} />
      <View style={styles.search}>
        <Field hint={offlineReason ?? t('timeZone.message')}>
          <SearchField label={t('timeZone.search')} value={query} onChangeText={setQuery} />
        </Field>
      </View>
      <FlatList
        data={timeZones}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === timeZones.length - 1}>
            {index > 0 && <Divider />}
            <OptionRow
              label={item.city}
              description={joinDetails([item.country, item.offset])}
              isSelected={item.id === (save.isPending ? pressedId : savedId)}
              onPress={() => save.run(item.id)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={renderEmptyList()}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
}));
