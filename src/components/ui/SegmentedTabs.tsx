import { ScrollView, View } from 'react-native';

import { useScaledWindow } from '@/hooks/use-scaled-window';
import { createStyles } from '@/hooks/use-theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Scaled window widths below which four French labels need no counts, then smaller text, to fit.
const MIN_WIDTH_FOR_COUNTS = 350;
const MIN_WIDTH_FOR_LABEL_SIZE = 290;

interface SegmentedTabsProps<Value extends string> {
  readonly tabs: readonly {
    readonly value: Value;
    readonly label: string;
    readonly count?: number;
  }[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** Tabs that span the screen, and scroll when their labels do not fit. */
export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const { width } = useScaledWindow();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        style={styles.scrollView}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <AppText
                variant={width >= MIN_WIDTH_FOR_LABEL_SIZE ? 'label' : 'badge'}
                weight={isSelected ? 'bold' : 'medium'}
                color={isSelected ? 'text' : 'textMuted'}
              >
                {tab.label}
              </AppText>
              {tab.count && width >= MIN_WIDTH_FOR_COUNTS ? (
                <AppText variant="badge" color="textMuted" isTabular>
                  {tab.count}
                </AppText>
              ) : null}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  scrollView: { flexGrow: 0 },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.screen },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderBottomWidth: sizes.accentEdge,
    borderBottomColor: 'transparent',
  },
  selectedTab: { backgroundColor: colors.accentSoft, borderBottomColor: colors.accent },
}));
