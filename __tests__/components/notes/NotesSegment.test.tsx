import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { pressButton, pressControl, queryButton } from '@tests/support/controls';
import {
  buildAgendaItem,
  buildNote,
  buildTask,
  buildTaskNote,
  SAM,
} from '@tests/support/factories';
import { addNote, enterText, getComposer, renderNotes } from '@tests/support/notes';
import { advanceTime } from '@tests/support/render-app';

const REPORT = buildAgendaItem({ title: 'Report', minutes: 10 });
const FAIR = buildAgendaItem({ title: 'Spring fair', minutes: 15 });
const agendaItems = [REPORT, FAIR];

/** Moves the clock without running every poll in between. */
async function skipMinutes(minutes) {
  jest.setSystemTime(Date.now() + minutes * millisecondsInMinute);
  await advanceTime(10_000);
}

describe('the current item', () => {
  it.each([
    ['Next item', FAIR.id, 'Note on “Spring fair”'],
    [/^2\. Spring fair/, FAIR.id, 'Note on “Spring fair”'],
    ['Other', null, 'Note on “Other”'],
  ])('is selected by %s', async (buttonName, agendaItemId, placeholder) => {
    const { listBodies } = await renderNotes({ agendaItems });

    await pressButton(buttonName);
    await addNote('Noted');

    expect(screen.getByPlaceholderText(placeholder)).toBeOnTheScreen();
    expect(listBodies('put')).toMatchObject([{ agendaItemId }]);
  });

  it('is selected by an empty row', async () => {
    const notes = [REPORT, FAIR].map(({ id }) => buildNote({ agendaItemId: id }));
    await renderNotes({ agendaItems, notes });

    await pressButton('Add a note to “1. Report”');

    expect(getComposer()).toHaveProp('placeholder', 'Note on “Report”');
  });

  it('reopens a hidden keyboard from its empty row', async () => {
    await renderNotes({ agendaItems, notes: [buildNote({ agendaItemId: REPORT.id })] });
    screen.UNSAFE_getByType(TextInput).instance.isFocused.mockReturnValueOnce(true);

    await pressButton('Add a note to “1. Report”');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('current');
  });

  it('becomes Other when it is deleted', async () => {
    const { storedMeeting, refetch } = await renderNotes({ agendaItems });

    storedMeeting.agendaItems = [FAIR];
    await refetch();

    expect(getComposer()).toHaveProp('placeholder', 'Note on “Other”');
  });

  it('keeps its elapsed time across a restart', async () => {
    const { restartApp } = await renderNotes({ agendaItems });
    await skipMinutes(6);

    await restartApp();

    expect(screen.getByText('Now · 6 of 10 min')).toBeOnTheScreen();
  });

  it('is deferred from its menu', async () => {
    const { server, storedMeeting } = await renderNotes({ agendaItems });
    server.on('patch', '/meetings/{meetingId}/agenda-items/{itemId}', ({ body }) => {
      Object.assign(storedMeeting.agendaItems[0], body);
      return storedMeeting;
    });

    await pressButton('Item actions');
    await pressButton('Defer to next meeting');

    expect(await screen.findByText('Deferred')).toBeOnTheScreen();
  });
});

it('shows another participant’s note within 3 seconds without disturbing the composer', async () => {
  const { storedMeeting } = await renderNotes({ agendaItems });
  enterText('Half a thou');
  const author = SAM;

  storedMeeting.notes.push(buildNote({ text: 'From Sam', author, agendaItemId: FAIR.id }));
  await advanceTime(3000);

  expect(screen.getByText('From Sam')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Sam Reyes' })).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('Note on “Report”')).toHaveDisplayValue('Half a thou');
});

it('completes a task from its note', async () => {
  const { note, task } = buildTaskNote();
  const { storedMeeting } = await renderNotes({ notes: [note], tasks: [task] });

  await pressControl('checkbox', 'Book the hall');

  expect(storedMeeting.tasks).toMatchObject([{ status: 'done' }]);
});

it('lists carried tasks under their item', async () => {
  const task = buildTask({ title: 'Get roof quotes' });
  const item = buildAgendaItem({ kind: 'openTasks', carriedTaskIds: [task.id] });

  await renderNotes({ agendaItems: [item], tasks: [task] });

  expect(screen.getByRole('checkbox', { name: 'Get roof quotes' })).toBeOnTheScreen();
});

it('opens a web link without its full stop, and does not open an address as one', async () => {
  const text = 'Ask ana@test.example, see example.com/plan.';
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  const { services } = await renderNotes({ notes: [buildNote({ text })] });

  await pressControl('link', 'ana@test.example');
  await pressControl('link', 'example.com/plan');

  expect(services.openBrowser.mock.calls).toEqual([
    [expect.stringMatching(/^https?:\/\/example\.com\/plan$/)],
  ]);
});

it('renders and highlights a note among 1,000', async () => {
  const notes = Array.from({ length: 1000 }, (_, index) => buildNote({ text: `Remark ${index}` }));

  await renderNotes({ notes }, notes[700].id);

  expect(await screen.findByTestId('highlighted-note')).toHaveTextContent('Remark 700');
  expect(screen.queryByText('Remark 300')).toBeNull();
});

it('has no composer in a cancelled meeting', async () => {
  const notes = [buildNote({ text: 'Budget freeze', canEdit: false })];

  await renderNotes({ status: 'cancelled', canContribute: false, canEdit: false, notes });

  expect(screen.getByText('Budget freeze')).toBeOnTheScreen();
  expect(queryButton(/^Add (a )?note/)).toBeNull();
});

it.each([
  ['on during a meeting', null, true],
  ['to its timeout after the meeting', '2027-01-11T19:00:00Z', false],
])('leaves the screen %s', async (_, finishedAt, isKeptAwake) => {
  await renderNotes({ finishedAt });

  expect(jest.mocked(useKeepAwake).mock.calls.length > 0).toBe(isKeptAwake);
});

it('shows that changes no longer affect approved minutes', async () => {
  await renderNotes({ hasApprovedMinutes: true });

  expect(screen.getByText(/The minutes are approved/)).toBeOnTheScreen();
});
