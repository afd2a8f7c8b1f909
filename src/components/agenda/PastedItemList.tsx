import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useFocusedInputScroll } from '@/hooks/use-focused-input-scroll';
import { createStyles } from '@/hooks/use-theme';
import type { ItemInput } from '@/utils/agenda/agenda-item-input';

import { ItemFields } from './ItemFields';

export interface PastedItem extends ItemInput {
  readonly key: number;
}

interface PastedItemListProps {
  readonly items: readonly PastedItem[];
  readonly hasPresenters: boolean;
  readonly onChange: (items: readonly PastedItem[]) => void;
}

export function PastedItemList({ items, hasPresenters, onChange }: PastedItemListProps) {
  const styles = useStyles();
  const { t } = useTranslation('agenda');
  const listRef = useRef<FlatList<PastedItem>>(null);
  const inputScrollProps = useFocusedInputScroll((offset) =>
    listRef.current?.scrollToOffset({ offset, animated: false }),
  );
  return (
    <FlatList
      {...inputScrollProps}
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => String(key)}
      style={styles.list}
      windowSize={LIST_WINDOW_SIZE}
      // Clipping detaches a focused input on Android.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <AppText weight="semibold" isTabular style={styles.number}>
            {index + 1}.
          </AppText>
          <View style={styles.fields}>
            <ItemFields
              input={item}
              hasPresenter={hasPresenters}
              onChange={(input) =>
                onChange(items.map((each) => (each === item ? { ...item, ...input } : each)))
              }
              titleControl={
                <IconButton
                  icon="delete-outline"
                  color="textMuted"
                  size={20}
                  label={t('paste.remove', { number: index + 1 })}
                  onPress={() => onChange(items.filter((each) => each !== item))}
                />
              }
            />
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { flexGrow: 0 },
  row: { flexDirection: 'row', gap: spacing.xs, paddingVertical: spacing.md },
  number: { minWidth: spacing.xl, paddingTop: spacing.md },
  fields: { flex: 1 },
}));
