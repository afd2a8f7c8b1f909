import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { Button } from '@/components/ui/Button';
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
