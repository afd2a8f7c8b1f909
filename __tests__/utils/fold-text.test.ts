import { foldText } from '@/utils/fold-text';

it.each([
  ['RÉUNION', 'reunion'],
  ['Toma\u0301s', 'tomas'],
  ['O’Neil', "o'neil"],
  ['Протокол', 'протокол'],
  ['预算', '预算'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});
