import { fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime, runAndSettle } from './render-app';

type Name = string | RegExp;

const MAX_ANIMATION_MS = 500;

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export function getCheckbox(name: Name) {
  return screen.getByRole('checkbox', { name });
}

export function findOption(name: Name) {
  return screen.findByRole('radio', { name });
}

/** Finds a button in the frontmost dialog or sheet, when the screen has one of the same name. */
export function findDialogButton(name: Name) {
  return waitFor(() => {
    const [frontmostModal] = screen.UNSAFE_getAllByType(Modal).slice(-1);
    return within(frontmostModal).getByRole('button', { name });
  });
}

/** Runs two consecutive animations, such as one modal closing and the next one opening. */
export async function finishAnimations() {
  await advanceTime(MAX_ANIMATION_MS);
  await advanceTime(MAX_ANIMATION_MS);
}

/** Presses a control, then runs every request and render that follows. */
export async function pressControl(role: string, name: Name) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await runAndSettle();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function pressDialogButton(name: Name) {
  await finishAnimations();
  await userEvent.press(await findDialogButton(name));
  await finishAnimations();
}

/** Selects an option in a sheet, which then closes. */
export async function pressOption(name: Name) {
  await pressControl('radio', name);
  await finishAnimations();
}

export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
  }
}
