import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useDeferredValue, useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { createTheme } from '@/constants/theme';
import { usePreferences } from '@/hooks/use-preferences';
import { ThemeContext } from '@/hooks/use-theme';

export function ThemeProvider({ children }: { readonly children: ReactNode }) {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const textSize = usePreferences((preferences) => preferences.textSize);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { fontScale } = useWindowDimensions();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const requestedTheme = useMemo(
    () => createTheme(scheme, textSize, fontScale),
    [scheme, textSize, fontScale],
  );

  // A new theme renders every mounted screen, so the sheet that chose it closes first.
  const theme = useDeferredValue(requestedTheme);

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
