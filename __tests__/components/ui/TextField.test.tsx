import { screen } from '@testing-library/react-native';

import { TextField } from '@/components/ui/TextField';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('reveals a password on request', async () => {
  const { user } = renderWithProviders(<TextField label="Password" isPassword />);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
