import { getDisplayName, getFirstName, getInitial } from '@/utils/person';

it.each([
  ['Ada Okafor', 'Ada Okafor', 'Ada', 'A'],
  [null, 'sam@test.example', 'sam', 'S'],
  ['  ', 'sam@test.example', 'sam', 'S'],
  ['“олена” Коваль', '“олена” Коваль', '“олена”', 'О'],
  ['𠮷田', '𠮷田', '𠮷田', '𠮷'],
])('derives the display name, first name and initial of %j', (name, ...expected) => {
  const person = { email: 'sam@test.example', name };

  expect([getDisplayName(person), getFirstName(person), getInitial(person)]).toEqual(expected);
});
