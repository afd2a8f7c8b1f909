import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { createTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext(createTheme('light', 'default', 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook for the StyleSheet that buildStyles describes, built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(useTheme());
  };
}
