import type { InitialState } from '@react-navigation/native';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { AppProviders } from '@/components/providers/AppProviders';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { createStores, type Stores } from '@/stores/create-stores';

// RootNavigator hides the splash screen once the stores are restored.
void preventAutoHideAsync();

interface AppProps {
  readonly services: Services;
  readonly initialNavigationState?: InitialState;
  readonly onStoresCreated?: (stores: Stores) => void;
}

export function App({ services, initialNavigationState, onStoresCreated }: AppProps) {
  const [stores] = useState(() => createStores(services));

  useEffect(() => stores.start(), [stores]);
  useEffect(() => {
    onStoresCreated?.(stores);
  }, [stores, onStoresCreated]);

  return (
    <AppProviders stores={stores}>
      <ErrorBoundary>
        <RootNavigator initialState={initialNavigationState} />
      </ErrorBoundary>
    </AppProviders>
  );
}
