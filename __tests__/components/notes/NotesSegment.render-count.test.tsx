import * as noteContentModule from '@/components/notes/NoteContent';
import * as noteListModule from '@/components/notes/NoteList';
import * as notesSegmentModule from '@/components/notes/NotesSegment';
import { finishAnimations } from '@tests/support/controls';
import { buildNote } from '@tests/support/factories';
import { addNote, enterText, getComposer, renderNotes } from '@tests/support/notes';

const renderSpies = {
  segment: jest.spyOn(notesSegmentModule, 'NotesSegment'),
  list: jest.spyOn(noteListModule, 'NoteList'),
  note: jest.spyOn(noteContentModule, 'NoteContent'),
};

async function renderLargeMeeting() {
  await renderNotes({ notes: Array.from({ length: 1000 }, () => buildNote()) });
  await finishAnimations();
  // A spy that saw no render would make the tests below pass whatever the code does.
  for (const spy of Object.values(renderSpies)) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
}

it('renders only the composer for a keystroke among 1,000 notes', async () => {
  await renderLargeMeeting();
  const text = 'Sam to book the hall by Friday';

  for (let length = 1; length <= text.length; length += 1) enterText(text.slice(0, length));

  expect(getComposer()).toHaveDisplayValue(text);
  expect(Object.values(renderSpies).map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0]);
});

it('renders no existing note when one is added to 1,000', async () => {
  await renderLargeMeeting();

  await addNote('Budget freeze');

  const renderedTexts = new Set(renderSpies.note.mock.calls.map(([{ note }]) => note.text));
  expect([...renderedTexts]).toEqual(['Budget freeze']);
});
