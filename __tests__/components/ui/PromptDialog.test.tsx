import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/api-error';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { renderOpenModal, waitUntilClosed } from '@tests/support/modals';

async function renderPrompt(text, onSubmit = jest.fn()) {
  const { user, pressButton } = renderOpenModal((modalProps) => (
    <PromptDialog title="Rename" label="Name" onSubmit={onSubmit} {...modalProps} />
  ));
  await user.paste(screen.getByLabelText('Name'), text);
  return { pressButton, onSubmit };
}

it('submits the trimmed text and closes', async () => {
  const { pressButton, onSubmit } = await renderPrompt(' Board ');

  await pressButton('Save');
  await waitUntilClosed();

  expect(onSubmit).toHaveBeenCalledWith('Board');
});

it('refuses blank text', async () => {
  const { pressButton } = await renderPrompt(' ');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill in this field.');
});

it('keeps the text when submitting fails', async () => {
  const error = new ApiError({ code: 'unreachable', message: 'no response' });
  const { pressButton } = await renderPrompt('Board', jest.fn().mockRejectedValue(error));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/reach the server/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Board');
});
