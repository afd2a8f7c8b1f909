import { assert, integer, nat, property } from 'fast-check';

import {
  applyAgendaChange,
  buildMoveChange,
  type AgendaChange,
} from '@/utils/agenda/agenda-changes';
import { parseItemLine, toItemValues, validateItemInput } from '@/utils/agenda/agenda-item-input';
import { getDurationWarning, listStartOffsets } from '@/utils/agenda/agenda-schedule';
import { buildAgendaItem } from '@tests/support/factories';

it('moves an item to the requested index, also when the change is applied twice', () => {
  assert(
    property(integer({ min: 1, max: 12 }), nat(), nat(), (length, fromSeed, toSeed) => {
      const items = Array.from({ length }, () => buildAgendaItem());
      const expectedItems = [...items];
      const [item] = expectedItems.splice(fromSeed % length, 1);
      expectedItems.splice(toSeed % length, 0, item);
      const change = buildMoveChange(items, item.id, toSeed % length) as AgendaChange;

      const movedItems = applyAgendaChange(items, change);

      expect(movedItems).toEqual(expectedItems);
      expect(applyAgendaChange(movedItems, change)).toEqual(expectedItems);
    }),
  );
});

it('does not add an item that a poll has already delivered', () => {
  const items = [buildAgendaItem()];

  expect(applyAgendaChange(items, { type: 'add', items })).toEqual(items);
});

it('starts each item when the previous ones end', () => {
  expect(listStartOffsets([{ minutes: 5 }, { minutes: 0 }, { minutes: 20 }])).toEqual([0, 5, 5]);
});

it.each([
  [29, 'tooShort'],
  [30, null],
  [90, null],
  [91, 'tooLong'],
])('gives %i minutes in a one-hour meeting the warning %s', (plannedMinutes, expectedWarning) => {
  expect(getDurationWarning(plannedMinutes, 60)).toBe(expectedWarning);
});

it.each([
  'Agenda',
  '2027 budget',
  '1:1 with Sam',
  'Q&A',
  'Budget - draft',
  '50/50 raffle',
  '10 year plan',
])('keeps the typed line "%s" as the title', (title) => {
  expect(parseItemLine(title, true)).toEqual({ title, presenter: '', minutes: '' });
});

it('keeps a presenter in the title of a template’s item', () => {
  expect(parseItemLine('Budget – Priya Nair (10 min)', false)).toEqual({
    title: 'Budget (Priya Nair)',
    presenter: '',
    minutes: '10',
  });
});

it.each([
  ['', 0],
  [' 240 ', 240],
  ['１５', 15],
])('reads the minutes "%s" as %i', (minutes, expectedMinutes) => {
  const input = { title: 'Budget', presenter: '', minutes };

  expect(validateItemInput(input)).toBeNull();
  expect(toItemValues(input).minutes).toBe(expectedMinutes);
});

it.each(['241', '-1', '1.5', '1e2', 'ten'])('refuses the minutes "%s"', (minutes) => {
  expect(validateItemInput({ title: 'Budget', presenter: '', minutes })?.field).toBe('minutes');
});
