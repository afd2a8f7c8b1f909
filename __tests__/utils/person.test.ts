import { getDisplayName, getFirstName, getInitial, putGivenNameFirst } from '@/utils/person';

it.each([
  ['Ada Okafor', 'Ada Okafor', 'Ada', 'A'],
  ['Lind, Bo', 'Lind, Bo', 'Bo', 'L'],
  ['Dr. Jane Wu', 'Dr. Jane Wu', 'Jane', 'D'],
  [null, 'sam@test.example', 'sam', 'S'],
  ['  ', 'sam@test.example', 'sam', 'S'],
  ['“олена” Коваль', '“олена” Коваль', '“олена”', 'О'],
  ['𠮷田', '𠮷田', '𠮷田', '𠮷'],
])('derives the display name, first name and initial of %j', (name, ...expected) => {
  const person = { email: 'sam@test.example', name };

  expect([getDisplayName(person), getFirstName(person), getInitial(person)]).toEqual(expected);
});

it.each([
  ['Lind, Bo', 'Bo Lind'],
  ['van der Berg, Anna Maria', 'Anna Maria van der Berg'],
  ['Ada Okafor, Treasurer', 'Ada Okafor, Treasurer'],
  ['Acme, Inc.', 'Acme, Inc.'],
])('puts the given name of %j first', (name, expected) => {
  expect(putGivenNameFirst(name)).toBe(expected);
});
