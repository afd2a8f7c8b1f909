import { NavigationContainer } from '@react-navigation/native';
import { render, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/components/providers/AppProviders';
import { createStores } from '@/stores/create-stores';

import { createFakeServices } from './fake-services';

// Under real timers, an animation's frames would update state outside `act`.
beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

/** Renders one component with the app's providers and no session. */
export function renderWithProviders(element) {
  const services = createFakeServices();
  const stores = createStores(services);
  render(
    <AppProviders stores={stores}>
      <NavigationContainer>{element}</NavigationContainer>
    </AppProviders>,
  );
  return { user: userEvent.setup(), services, stores };
}
