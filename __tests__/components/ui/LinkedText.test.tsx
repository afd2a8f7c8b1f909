import { screen } from '@testing-library/react-native';

import { LinkedText } from '@/components/ui/LinkedText';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('opens a web link in the in-app browser', async () => {
  const { user, services } = renderWithProviders(<LinkedText>See example.com/plan.</LinkedText>);

  await user.press(screen.getByRole('link'));

  expect(services.openBrowser).toHaveBeenCalledWith('https://example.com/plan');
});
