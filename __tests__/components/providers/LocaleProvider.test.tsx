import { act, screen } from '@testing-library/react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('follows a change of the language preference', async () => {
  const { stores } = renderWithProviders(<ErrorState error={null} onRetry={jest.fn()} />);

  await act(async () => stores.preferences.getState().updatePreferences({ language: 'fr' }));

  expect(screen.getByRole('button', { name: 'Réessayer' })).toBeVisible();
});
