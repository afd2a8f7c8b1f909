import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('disables a button that has a disabledReason and shows the reason', () => {
  renderWithProviders(<Button label="Send" disabledReason="Offline" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Offline')).toBeVisible();
});
