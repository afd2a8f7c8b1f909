import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@tests/support/controls';
import { buildNote } from '@tests/support/factories';
import { enterText, renderNotes } from '@tests/support/notes';
import { advanceTime } from '@tests/support/render-app';

const ATTENDANCE_TITLE = 'Who was there?';

it('quotes a draft and finishes without it on request', async () => {
  await renderNotes();
  enterText('Closed at 20:05');
  await pressButton('Finish');
  expect(await screen.findByText(/“Closed at 20:05” won’t be in the minutes/)).toBeOnTheScreen();

  await pressButton('Finish without it');
  await advanceTime(1000);

  expect(await screen.findByText(ATTENDANCE_TITLE)).toBeOnTheScreen();
});

it('returns to the draft from another segment', async () => {
  await renderNotes();
  enterText('Closed at 20:05');
  await pressControl('tab', /Agenda/);
  await pressButton('Finish');

  await pressButton('Back to the note');
  await advanceTime(1000);

  expect(await screen.findByDisplayValue('Closed at 20:05')).toBeOnTheScreen();
  expect(screen.queryByText(ATTENDANCE_TITLE)).toBeNull();
});

it('mentions the draft of the Tasks segment', async () => {
  await renderNotes();
  await pressControl('tab', /Tasks/);
  enterText('Order badges', screen.getByLabelText('Add a task'));

  await pressButton('Finish');

  expect(await screen.findByText(/“Order badges” won’t be/)).toBeOnTheScreen();
});

it('mentions an open edit', async () => {
  await renderNotes({ notes: [buildNote({ text: 'Budget freeze' })] });
  await pressButton(/Budget freeze/);
  await pressControl('radio', 'Decision');

  await pressButton('Finish');

  expect(await screen.findByText(/Your change to “Budget freeze”/)).toBeOnTheScreen();
});

it('ignores a private draft', async () => {
  await renderNotes();
  await pressControl('switch', 'Private note');
  enterText('Ask for a discount');

  await pressButton('Finish');

  expect(await screen.findByText(ATTENDANCE_TITLE)).toBeOnTheScreen();
});
