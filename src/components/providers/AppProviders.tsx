import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { StoresContext } from '@/hooks/use-stores';
import type { Stores } from '@/stores/create-stores';

import { LocaleProvider } from './LocaleProvider';
import { OverlayProvider } from './OverlayProvider';
import { ThemeProvider } from './ThemeProvider';

interface AppProvidersProps {
  readonly stores: Stores;
  readonly children: ReactNode;
}

export function AppProviders({ stores, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StoresContext value={stores}>
            <LocaleProvider>
              <ThemeProvider>
                <OverlayProvider>{children}</OverlayProvider>
              </ThemeProvider>
            </LocaleProvider>
          </StoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
