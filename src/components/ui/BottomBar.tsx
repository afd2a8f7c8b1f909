import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/use-theme';

interface BottomBarProps {
  readonly children: ReactNode;
}

export function BottomBar({ children }: BottomBarProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  content: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
}));
