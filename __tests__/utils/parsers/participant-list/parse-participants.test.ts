import fc from 'fast-check';

import { isValidEmailAddress } from '@/utils/email-address';
import { parseParticipants } from '@/utils/parsers/participant-list/parse-participants';
import cases from '@tests/fixtures/participant-lists.json';

const ADA = { email: 'ada@example.com', name: 'Ada Okafor' };
const BO = { email: 'bo@example.com', name: 'Bo Lind' };

it.each(cases)('parses the fixture $name', ({ input, expected }) => {
  expect(parseParticipants(input)).toEqual(expected);
});

it.each([
  ['numbered lines', '1. Ada Okafor - ada@example.com\n2) Bo Lind (bo@example.com)'],
  ['bullets with trailing names', '• ada@example.com (Ada Okafor)\n- bo@example.com – Bo Lind'],
  ['space-separated recipients', 'Ada Okafor <ada@example.com> Bo Lind <bo@example.com>'],
  ['full-width separators', 'Ada Okafor＜ada＠example.com＞，Bo Lind＜bo@example.com＞；'],
  [
    'invisible characters',
    '\ufeffAda\u00a0Okafor <\u200bada@example.com>, \u202aBo Lind\u202c <bo@example.com>',
  ],
  [
    'mailto links',
    '[Ada Okafor](mailto:ada%40example.com?subject=Hi), Bo Lind [mailto:bo@example.com]',
  ],
  ['a wrapped header', 'À : Ada Okafor\n <ada@example.com>, Bo Lind <bo@example.com>'],
  ['alternating lines', 'Ada Okafor\nada@example.com\n\nBo Lind\nbo@example.com'],
  ['the address column first', 'ada@example.com\tAda Okafor\tChair\nbo@example.com\tBo Lind\t12'],
  ['first and last name columns', 'Ada\tOkafor\tada@example.com\nBo\tLind\tbo@example.com'],
  [
    'a French header row',
    'Nom;Prénom;Courriel\nOkafor;Ada;ada@example.com\nLind;Bo;bo@example.com',
  ],
  [
    'quoted CSV',
    'Role,Name,Email\n"Chair,\nacting","Ada Okafor",ada@example.com\n,Bo Lind,"bo@example.com"',
  ],
  [
    'an attendee table',
    'Name\tResponse\nAda Okafor <ada@example.com>\tAccepted\nBo Lind <bo@example.com>\tNone',
  ],
  [
    'a Markdown table',
    '| Name | Email |\n|---|---|\n| Ada Okafor | ada@example.com |\n| Bo Lind | bo@example.com |',
  ],
  ['an unclosed bracket', 'Ada Okafor <ada@example.com>, Bo Lind <bo@example.com'],
])('parses %s', (_description, text) => {
  expect(parseParticipants(text)).toEqual({ participants: [ADA, BO], invalidEntries: [] });
});

it('keeps an unquoted "Last, First" name in a comma-separated list', () => {
  const { participants } = parseParticipants(
    'Okafor, Ada <ada@example.com>, Lind, Bo <bo@example.com>',
  );

  expect(participants.map(({ name }) => name)).toEqual(['Okafor, Ada', 'Lind, Bo']);
});

it.each([
  ['Finance Team, Ada Okafor <ada@example.com>', 'Finance Team'],
  ['Name\tEmail\nBo Lind\t\nAda Okafor\tada@example.com', 'Bo Lind'],
  ['bo@example,com', 'bo@example,com'],
  ['bo @example.com', 'bo @example.com'],
  ['ada@example.com,bo', 'bo'],
  ['Bo Lind <bo@example>', 'Bo Lind <bo@example>'],
])('reports the invalid entry in %j', (text, expected) => {
  expect(parseParticipants(text).invalidEntries).toEqual([expected]);
});

const people = fc.uniqueArray(
  fc.record({
    email: fc.stringMatching(/^[a-z][a-z0-9]{0,8}@(example\.com|test\.example)$/),
    name: fc.constantFrom(
      'Ada Okafor',
      "Sam O'Neil",
      'Олена Коваль',
      '张伟',
      'محمد علي',
      'علی\u200cرضا',
    ),
  }),
  { selector: (person) => person.email },
);

it.each([
  ['Outlook', ({ name, email }) => `${name} <${email}>`, '; '],
  ['Gmail', ({ name, email }) => `"${name}" <${email}>`, ', '],
  ['spreadsheet', ({ name, email }) => `${name}\t${email}`, '\r\n'],
  ['CSV', ({ name, email }) => `${email},"${name}"`, '\n'],
])('round-trips any list in %s format', (_format, formatPerson, separator) => {
  fc.assert(
    fc.property(people, (participants) => {
      const text = participants.map(formatPerson).join(separator);

      expect(parseParticipants(text)).toEqual({ participants, invalidEntries: [] });
    }),
  );
});

it('returns only valid addresses for arbitrary text', () => {
  const fragments = fc.oneof(
    fc.string(),
    fc.constantFrom('@', 'example.com', 'a@test.example', '\t', '\n'),
  );

  fc.assert(
    fc.property(fc.array(fragments), (parts) => {
      const { participants } = parseParticipants(parts.join(''));

      expect(participants.filter(({ email }) => !isValidEmailAddress(email))).toEqual([]);
    }),
  );
});

it('never drops an address without reporting it', () => {
  const noise = fc.array(
    fc.constantFrom('Ada', ' ', ',', ';', '\t', '\n', '"', '<', '>', '(', ')', 'x@', ADA.email),
  );

  fc.assert(
    fc.property(noise, noise, (before, after) => {
      const { participants, invalidEntries } = parseParticipants(
        `${before.join('')} ${BO.email} ${after.join('')}`,
      );

      expect([...participants.map(({ email }) => email), ...invalidEntries].join(' ')).toContain(
        BO.email,
      );
    }),
    { numRuns: 500 },
  );
});

it('does not join a row that starts with a bracket to the header row', () => {
  const { participants } = parseParticipants('Name,Email\n<guest>,ada@example.com');

  expect(participants).toEqual([{ email: 'ada@example.com', name: '<guest>' }]);
});
