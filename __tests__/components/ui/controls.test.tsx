import { act, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ErrorState } from '@/components/ui/ErrorState';
import { LinkedText } from '@/components/ui/LinkedText';
import { MessageInput } from '@/components/ui/MessageInput';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useConfirm } from '@/hooks/use-confirm';
import { renderWithProviders } from '@tests/support/render-with-providers';

function SaveButton({ action }) {
  const { run, isPending } = useAsyncAction(action);
  return <Button label="Save" isLoading={isPending} onPress={run} />;
}

it('ignores a second press while the action is pending', async () => {
  const action = jest.fn(() => new Promise(() => {}));
  const { user } = renderWithProviders(<SaveButton action={action} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  await user.press(screen.getByRole('button', { name: 'Save', busy: true }));

  expect(action).toHaveBeenCalledTimes(1);
});

it('shows progress only after the action has been confirmed', async () => {
  function ConfirmedSaveButton() {
    const confirm = useConfirm();
    const save = () =>
      confirm({ title: 'Save?', confirmLabel: 'Yes' }).then(() => new Promise(() => {}));
    return <SaveButton action={save} />;
  }
  const { user } = renderWithProviders(<ConfirmedSaveButton />);

  await user.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
  await user.press(await screen.findByRole('button', { name: 'Yes' }));

  expect(await screen.findByRole('button', { name: 'Save', busy: true })).toBeOnTheScreen();
});

it.each([
  [new ApiError({ code: 'timeout', message: 'timeout=15000' }), /taking too long/],
  [new ApiError({ code: 'future_code', message: 'detail' }), /Something went wrong/],
  [new TypeError('detail'), /Something went wrong/],
])('shows a translated toast when the action rejects with %s', async (error, expectedText) => {
  const { user } = renderWithProviders(<SaveButton action={() => Promise.reject(error)} />);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
});

it('disables a button that has a disabledReason and shows the reason', () => {
  renderWithProviders(<Button label="Send" disabledReason="Offline" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText('Offline')).toBeVisible();
});

it('reports the opposite state when a checkbox is pressed', async () => {
  const onChange = jest.fn();
  const { user } = renderWithProviders(<Checkbox label="Hall" isChecked onChange={onChange} />);

  await user.press(screen.getByRole('checkbox', { name: 'Hall', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

it('reveals a password on request', async () => {
  const { user } = renderWithProviders(<TextField label="Password" isPassword />);

  await user.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('disables sending a blank message', () => {
  renderWithProviders(<MessageInput label="Note" sendLabel="Add" value=" " onSend={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

it('opens a web link in the in-app browser', async () => {
  const { user, services } = renderWithProviders(<LinkedText>See example.com/plan.</LinkedText>);

  await user.press(screen.getByRole('link'));

  expect(services.openBrowser).toHaveBeenCalledWith('https://example.com/plan');
});

it('follows a change of the language preference', async () => {
  const { stores } = renderWithProviders(<ErrorState error={null} onRetry={jest.fn()} />);

  await act(async () => stores.preferences.getState().updatePreferences({ language: 'fr' }));

  expect(screen.getByRole('button', { name: 'Réessayer' })).toBeVisible();
});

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
