import { parseWholeNumber } from '@/utils/whole-number';

it.each([
  ['5', 5],
  [' 600 ', 600],
  ['015', 15],
  ['１５', 15],
])('parses %j as %i', (text, expected) => {
  expect(parseWholeNumber(text, 5, 600)).toBe(expected);
});

it.each(['', '4', '601', '-10', '7.5', '1e2', '0x10', 'ten'])('refuses %j', (text) => {
  expect(parseWholeNumber(text, 5, 600)).toBeNull();
});
