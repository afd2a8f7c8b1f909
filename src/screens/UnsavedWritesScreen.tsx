import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { UnsavedWriteCard } from '@/components/sync/UnsavedWriteCard';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { Screen } from '@/components/ui/Screen';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useQueuedWrites } from '@/hooks/sync/use-write-status';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';

export function UnsavedWritesScreen() {
  const styles = useStyles();
  const { t } = useTranslation('sync');
  const { unsavedWrites } = useQueuedWrites();
  const contentStyle = useScrollContentStyle('window');
  const introduction = (
    <AppText variant="label" color="textMuted" style={styles.introduction}>
      {t('unsaved.intro')}
    </AppText>
  );

  return (
    <Screen>
      <HeaderBar title={t('unsaved.title')} />
      <FlatList
        data={unsavedWrites}
        initialNumToRender={4}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => <UnsavedWriteCard write={item} />}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={unsavedWrites.length > 0 ? introduction : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done"
            title={t('unsaved.emptyTitle')}
            message={t('unsaved.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  introduction: { marginBottom: spacing.md },
}));
