import { screen } from '@testing-library/react-native';

import { MessageInput } from '@/components/ui/MessageInput';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('disables sending a blank message', async () => {
  renderWithProviders(<MessageInput label="Note" sendLabel="Add" value=" " onSend={jest.fn()} />);

  expect(await screen.findByRole('button', { name: 'Add' })).toBeDisabled();
});
