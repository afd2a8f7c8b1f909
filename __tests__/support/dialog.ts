import { screen, waitFor, within } from '@testing-library/react-native';
import Modal from 'react-native-modal';

/** Finds a button in the frontmost dialog or sheet, when the screen has one of the same name. */
export function findDialogButton(name: string | RegExp) {
  return waitFor(() => {
    const [frontmostModal] = screen.UNSAFE_getAllByType(Modal).slice(-1);
    return within(frontmostModal).getByRole('button', { name });
  });
}
