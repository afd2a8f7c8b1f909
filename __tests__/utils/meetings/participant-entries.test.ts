import { isEntryComplete } from '@/utils/meetings/participant-entries';

it.each([
  ['sam@test.ex', 'sam@test.e', false],
  ['sam@test.example ', 'sam@test.example', true],
  ['sam@test.example,', 'sam@test.example', true],
  ['Lind,', 'Lind', false],
  ['Sam ', 'Sam', false],
  ['sam@test.example', '', true],
])('isEntryComplete(%j, %j) is %s', (text, previousText, expected) => {
  expect(isEntryComplete(text, previousText)).toBe(expected);
});
