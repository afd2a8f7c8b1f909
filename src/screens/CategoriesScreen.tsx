import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import type { Schemas } from '@/api/types';
import { CATEGORY_ICONS } from '@/components/team/category-icons';
import { CategoryNameInput } from '@/components/team/CategoryNameInput';
import { EditableCategoryRow } from '@/components/team/EditableCategoryRow';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useCategories } from '@/hooks/team/use-categories';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { useCurrentUser } from '@/hooks/use-session';
import { useToast } from '@/hooks/use-toast';
import type { StackScreenProps } from '@/navigation/types';

export function CategoriesScreen({ route }: StackScreenProps<'Categories'>) {
  const { kind } = route.params;
  const { t } = useTranslation('team');
  const showToast = useToast();
  const list = useCategories(kind, useCurrentUser().organization.id);
  const { categories, canEdit, error, refresh } = list;
  const categoryCount = categories?.length ?? 0;
  const contentStyle = useScrollContentStyle('window');
  const listRef = useRef<FlatList<Schemas['Category']>>(null);
  const inputScrollProps = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );

  async function addCategory(name: string) {
    await list.createCategory(name);
    showToast({ message: t('categories.added', { name }) });
  }

  function renderEmptyList() {
    if (error && !categories) return <ErrorState error={error} onRetry={refresh} />;
    if (!categories) return <Skeleton rowCounts={[3]} hasHeaders={false} />;
    return (
      <EmptyState
        icon={CATEGORY_ICONS[kind]}
        title={t(`${kind}.emptyTitle`)}
        message={t(`${kind}.emptyMessage`)}
      />
    );
  }

  return (
    <Screen avoidsKeyboard>
      <HeaderBar title={t(`${kind}.title`)} />
      <FlatList
        {...inputScrollProps}
        ref={listRef}
        data={categories}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // Clipping detaches a focused input on Android.
        removeClippedSubviews={false}
        contentContainerStyle={contentStyle}
        refreshControl={<PullToRefresh onRefresh={refresh} />}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === categoryCount - 1}>
            <EditableCategoryRow category={item} kind={kind} list={list} hasDivider={index > 0} />
          </CardSegment>
        )}
        ListHeaderComponent={<CategoryNameInput label={t(`${kind}.add`)} onSubmit={addCategory} />}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          categoryCount > 0 && !canEdit ? (
            <AppText variant="label" color="textMuted">
              {t('categories.adminsOnly')}
            </AppText>
          ) : null
        }
      />
    </Screen>
  );
}
