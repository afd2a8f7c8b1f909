import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '@/hooks/use-theme';

interface ChipRowProps {
  readonly children: ReactNode;
  /** Names the group for screen readers. */
  readonly label?: string;
  /** Wraps onto further lines instead of scrolling. */
  readonly isWrapping?: boolean;
}

/** Expects a parent with the screen margin, which a scrolling row extends into. */
export function ChipRow({ children, label, isWrapping }: ChipRowProps) {
  const styles = useStyles();
  if (isWrapping) {
    return (
      <View role="group" aria-label={label} style={[styles.chips, styles.wrapping]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.chips, styles.scrolling]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
  wrapping: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  scrolling: { paddingHorizontal: spacing.screen },
}));
