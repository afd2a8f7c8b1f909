import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentProps, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import type { App } from '@/App';
import { AppProviders } from '@/components/providers/AppProviders';
import { createStores } from '@/stores/create-stores';

const Stack = createNativeStackNavigator();

function EmptyScreen() {
  return null;
}

/** The app's stores and providers around one screen, which is shown while signed in. */
export function SingleScreenApp({
  services,
  onStoresCreated,
  children,
}: PropsWithChildren<ComponentProps<typeof App>>) {
  const [stores] = useState(() => createStores(services));
  const isSignedIn = useStore(stores.session, ({ status }) => status === 'signedIn');
  useEffect(() => {
    onStoresCreated?.(stores);
    return stores.start();
  }, [stores, onStoresCreated]);

  return (
    <AppProviders stores={stores}>
      {isSignedIn && (
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
            <Stack.Screen name="Other" component={EmptyScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      )}
    </AppProviders>
  );
}
