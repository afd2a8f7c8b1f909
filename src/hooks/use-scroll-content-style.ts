import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from './use-theme';

/**
 * Returns the contentContainerStyle of a screen's list or ScrollView.
 * bottomEdge names what the content ends at: a tab bar or BottomBar, a FloatingButton, or the window.
 */
export function useScrollContentStyle(bottomEdge: 'bar' | 'floatingButton' | 'window'): ViewStyle {
  const { spacing, sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPaddings = {
    bar: spacing.lg,
    floatingButton: sizes.floatingButtonClearance,
    window: insets.bottom + spacing.lg,
  };
  return {
    flexGrow: 1,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: bottomPaddings[bottomEdge],
  };
}
