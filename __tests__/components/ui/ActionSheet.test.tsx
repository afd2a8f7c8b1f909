import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { renderOpenModal, waitUntilClosed } from '@tests/support/modals';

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
