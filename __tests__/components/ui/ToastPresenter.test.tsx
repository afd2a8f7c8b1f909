import { screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { renderSheetWithAction, waitUntilClosed } from '@tests/support/modals';

it('shows a toast with an action at the top while the keyboard is open', async () => {
  const show = jest.spyOn(Toast, 'show');
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  const { pressButton } = renderSheetWithAction(({ showToast }) =>
    showToast({ message: 'Done', action: { label: 'Undo', onPress: jest.fn() } }),
  );

  await pressButton('Run');

  expect(show).toHaveBeenLastCalledWith(expect.objectContaining({ position: 'top' }));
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

it('lets taps through a confirmation, which overlays the header bar', async () => {
  const { pressButton } = renderSheetWithAction(({ showToast }) => showToast({ message: 'Saved' }));

  await pressButton('Run');

  let card = screen.getByText('Saved').parent;
  while (card && !card.props.pointerEvents) card = card.parent;
  expect(card?.props.pointerEvents).toBe('none');
});
