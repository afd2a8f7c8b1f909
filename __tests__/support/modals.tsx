import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useChoice } from '@/hooks/use-confirm';
import { useToast } from '@/hooks/use-toast';

import { renderWithProviders } from './render-with-providers';

function ModalOwner({ renderModal }) {
  const [isVisible, setIsVisible] = useState(true);
  return renderModal(
    { isVisible, onClose: () => setIsVisible(false) },
    { choose: useChoice(), showToast: useToast() },
  );
}

/** Renders an open modal and returns a function that presses a button once it appears. */
export function renderOpenModal(renderModal) {
  const { user } = renderWithProviders(<ModalOwner renderModal={renderModal} />);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  return { user, pressButton };
}

export function renderSheetWithAction(onPress) {
  return renderOpenModal((modalProps, overlays) => (
    <Sheet title="Note" {...modalProps}>
      <Button label="Run" onPress={() => onPress({ ...modalProps, ...overlays })} />
    </Sheet>
  ));
}

export function countModals() {
  return screen.UNSAFE_queryAllByType(Modal).length;
}

export async function waitUntilClosed() {
  await waitFor(() => expect(countModals()).toBe(0));
}
