import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';

import type { Theme } from '@/constants/theme';

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.divider,
      notification: colors.danger,
    },
  };
}
