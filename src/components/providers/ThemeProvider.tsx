import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';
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
  const theme = useMemo(
    () => createTheme(scheme, textSize, fontScale),
    [scheme, textSize, fontScale],
  );

  // The root view shows behind screen transitions and the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
