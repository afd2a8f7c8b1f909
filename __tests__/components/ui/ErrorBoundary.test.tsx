import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { renderWithProviders } from '@tests/support/render-with-providers';

it('mounts the children of an error boundary again on Retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Child = jest.fn(() => {
    throw new Error('render failure');
  });
  const { user } = renderWithProviders(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  consoleError.mockRestore();
  Child.mockImplementation(() => <Button label="Recovered" onPress={jest.fn()} />);

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeVisible();
});
