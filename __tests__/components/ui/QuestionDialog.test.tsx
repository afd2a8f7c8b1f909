import { screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { countModals, renderSheetWithAction } from '@tests/support/modals';

const QUESTION = {
  title: 'Delete the note?',
  choices: [
    { value: 'both', label: 'Note and task' },
    { value: 'note', label: 'Note only' },
  ],
};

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
