import { parseItemLine, toItemValues, validateItemInput } from '@/utils/agenda/agenda-item-input';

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
