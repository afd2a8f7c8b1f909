import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform, ScrollView } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { ApiError } from '@/api/api-error';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PromptDialog } from '@/components/ui/PromptDialog';
import { Sheet } from '@/components/ui/Sheet';
import { useChoice } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';
import { renderWithProviders } from '@tests/support/render-with-providers';

const QUESTION = {
  title: 'Delete the note?',
  choices: [
    { value: 'both', label: 'Note and task' },
    { value: 'note', label: 'Note only' },
  ],
};

function ModalOwner({ renderModal }) {
  const [isVisible, setIsVisible] = useState(true);
  return renderModal(
    { isVisible, onClose: () => setIsVisible(false) },
    { choose: useChoice(), showToast: useToast() },
  );
}

/** Renders an open modal and returns a function that presses a button once it appears. */
function renderOpenModal(renderModal) {
  const { user } = renderWithProviders(<ModalOwner renderModal={renderModal} />);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { user, pressButton };
}

function renderSheetWithAction(onPress) {
  return renderOpenModal((modalProps, overlays) => (
    <Sheet title="Note" {...modalProps}>
      <Button label="Run" onPress={() => onPress({ ...modalProps, ...overlays })} />
    </Sheet>
  ));
}

function countModals() {
  return screen.UNSAFE_queryAllByType(Modal).length;
}

async function waitUntilClosed() {
  await waitFor(() => expect(countModals()).toBe(0));
}

it('closes a sheet on the Android Back button', async () => {
  renderSheetWithAction(jest.fn());

  await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));

  await waitFor(() => expect(screen.queryByText('Note')).not.toBeOnTheScreen());
});

it('runs a menu action only after its sheet has closed', async () => {
  const onPress = jest.fn();
  renderOpenModal((modalProps) => (
    <ActionSheet
      title="Note"
      actions={[{ label: 'Share', icon: 'share', onPress }]}
      {...modalProps}
    />
  ));

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));
  expect(onPress).not.toHaveBeenCalled();
  await waitUntilClosed();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('runs a menu action on iOS only after the native dismissal', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'ios');
  const onPress = jest.fn();
  const actions = [{ label: 'Share', icon: 'share', onPress }] as const;
  const { pressButton } = renderOpenModal((modalProps) => (
    <ActionSheet title="Note" actions={actions} {...modalProps} />
  ));
  const modal = screen.UNSAFE_getByType(Modal);
  act(() => modal.props.onShow());
  platform.restore();

  await pressButton('Share');
  await waitFor(() => expect(modal.props.visible).toBe(false));
  expect(onPress).not.toHaveBeenCalled();
  act(() => modal.props.onDismiss());

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  { inputTop: 300, expectedCalls: [[{ y: 212, animated: false }]] },
  { inputTop: 50, expectedCalls: [] },
])(
  'reveals a focused input at inputTop=$inputTop only if the keyboard covers it',
  ({ inputTop, expectedCalls }) => {
    renderSheetWithAction(jest.fn());
    const { props, instance } = screen.UNSAFE_getByType(ScrollView);
    instance.scrollTo.mockClear();
    const target = { measureLayout: (_scrollView, onSuccess) => onSuccess(0, inputTop, 300, 48) };

    props.onFocus({ target });
    props.onLayout({ nativeEvent: { layout: { height: 200 } } });

    expect(instance.scrollTo.mock.calls).toEqual(expectedCalls);
  },
);

it('shows a toast with an action at the top while the keyboard is open', async () => {
  const show = jest.spyOn(Toast, 'show');
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  const { pressButton } = renderSheetWithAction(({ showToast }) =>
    showToast({ message: 'Done', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  await pressButton('Run');

  expect(show).toHaveBeenLastCalledWith(expect.objectContaining({ position: 'top' }));
});

it('reports the selected option and closes', async () => {
  const onSelect = jest.fn();
  const { user } = renderOpenModal((modalProps) => (
    <OptionSheet title="Delete" options={QUESTION.choices} onSelect={onSelect} {...modalProps} />
  ));

  await user.press(screen.getByRole('radio', { name: 'Note only' }));
  await waitUntilClosed();

  expect(onSelect).toHaveBeenCalledWith('note');
});

it.each([
  ['Note only', 'note'],
  ['Cancel', null],
])('resolves a question answered with "%s" to %s', async (label, expected) => {
  const onAnswer = jest.fn();
  const { pressButton } = renderSheetWithAction(({ choose }) => choose(QUESTION).then(onAnswer));

  await pressButton('Run');
  await pressButton(label);

  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expected));
});

it('presents a question inside the sheet that is open', async () => {
  const { pressButton } = renderSheetWithAction(({ choose }) => choose(QUESTION));

  await pressButton('Run');

  const [sheet] = screen.UNSAFE_getAllByType(Modal);
  expect(within(sheet).getByText(QUESTION.title)).toBeOnTheScreen();
});

it('presents a question after the sheet that is closing', async () => {
  const { pressButton } = renderSheetWithAction(({ choose, onClose }) => {
    onClose();
    choose(QUESTION);
  });

  await pressButton('Run');
  await screen.findByText(QUESTION.title);

  expect(countModals()).toBe(1);
});

it('keeps a toast and its action after the sheet that showed it closes', async () => {
  const onPress = jest.fn();
  const { pressButton } = renderSheetWithAction(({ showToast }) =>
    showToast({ message: 'Done', action: { label: 'Undo', onPress } }),
  );
  await pressButton('Run');
  await pressButton('Close');
  await waitUntilClosed();

  await pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('PromptDialog', () => {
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
});
