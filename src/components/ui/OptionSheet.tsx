import type { ReactNode } from 'react';
import { FlatList, ScrollView, View, type ScrollViewProps } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Touchable } from './Touchable';

/**
 * Two viewports on either side. A FlatList that counts as nested in another one shifts its window by
 * its own position, which for a sheet can exceed one viewport.
 */
const WINDOW_SIZE = 5;

export interface SheetOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly description?: string;
  /** An Icon or an Avatar. */
  readonly leading?: ReactNode;
}

interface OptionRowProps extends Omit<SheetOption<unknown>, 'value'> {
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function OptionRow({ label, description, leading, isSelected, onPress }: OptionRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.option}
    >
      {leading}
      <View style={styles.texts}>
        <AppText
          weight={isSelected ? 'semibold' : 'regular'}
          color={isSelected ? 'accentText' : 'text'}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="caption" color="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="accentText" />}
    </Touchable>
  );
}

/** The options scroll by themselves, even when the sheet's owner is a row or header of a list. */
function renderScrollView(props: ScrollViewProps) {
  return <ScrollView {...props} alwaysBounceVertical={false} />;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children' | 'isScrollable'> {
  readonly options: readonly SheetOption<Value>[];
  readonly value?: Value;
  /** Called just before onClose. */
  readonly onSelect: (value: Value) => void;
  /** Stays above the options: a SearchField or a sample. */
  readonly header?: ReactNode;
  readonly emptyMessage?: string;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  header,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles();

  function handleSelect(option: SheetOption<Value>) {
    onSelect(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet isScrollable={false} {...sheetProps}>
      {header}
      <FlatList
        data={options}
        style={styles.list}
        renderScrollComponent={renderScrollView}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={12}
        windowSize={WINDOW_SIZE}
        renderItem={({ item }) => (
          <OptionRow
            {...item}
            isSelected={item.value === value}
            onPress={() => handleSelect(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          emptyMessage ? <AppText color="textMuted">{emptyMessage}</AppText> : null
        }
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  list: { flexGrow: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
}));
