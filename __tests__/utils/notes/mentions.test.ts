import fc from 'fast-check';

import { findMentionQuery, insertMention, listMentionCandidates } from '@/utils/notes/mentions';
import { parseTaskSuggestion } from '@/utils/parsers/task-text/parse-task-suggestion';
import fixture from '@tests/fixtures/task-suggestions.json';

const { participants } = fixture.context;

describe('findMentionQuery', () => {
  it.each([
    ['@', ''],
    ['Order badges @pri', 'pri'],
    ['Order badges @Alex R', 'Alex R'],
    ['Send the quote @x@test.example', 'x@test.example'],
  ])('finds the query at the end of %j', (text, query) => {
    expect(findMentionQuery(text, text.length)?.query).toBe(query);
  });

  it.each(['Order badges', 'Ask sales@example', '@Priya ', '@Priya order the badges'])(
    'finds no query at the end of %j',
    (text) => {
      expect(findMentionQuery(text, text.length)).toBeNull();
    },
  );

  it('extends the range to the end of the word that contains the cursor', () => {
    expect(findMentionQuery('@priya, call', 3)).toEqual({ query: 'pr', start: 0, end: 6 });
  });
});

describe('listMentionCandidates', () => {
  it.each([
    ['TOMAS', ['tomas@example.com']],
    ['ross', ['alex.r@example.com']],
    ['alex', ['alex.k@example.com', 'alex.r@example.com']],
    ['dana@test.example', ['dana@test.example']],
    ['X@test.example', ['x@test.example']],
    ['riya', []],
  ])('matches %j', (query, expected) => {
    expect(listMentionCandidates(query, participants).map((person) => person.email)).toEqual(
      expected,
    );
  });

  it('lists every participant for an empty query', () => {
    expect(listMentionCandidates('', participants)).toEqual(participants);
  });
});

describe('insertMention', () => {
  it.each([
    ['Priya Nair', 'priya@example.com', '@Priya '],
    ['Alex Rossi', 'alex.r@example.com', '@Alex Rossi '],
    [null, 'x@test.example', '@x@test.example '],
  ])('inserts the shortest unique label of %s', (name, email, label) => {
    const result = insertMention(
      '@a call',
      { query: 'a', start: 0, end: 2 },
      { name, email },
      participants,
    );

    expect(result).toEqual({ text: `${label}call`, cursorIndex: label.length });
  });

  it.each([
    ['Ada Okafor, Treasurer', '@Ada '],
    ['Cllr Jane Wu', '@Jane '],
    ['Fr. Tom Byrne', '@Tom '],
    ['Lind, Bo', '@Bo '],
  ])('inserts the given name of %j', (name, expectedText) => {
    const person = { name, email: 'member@test.example' };

    const { text } = insertMention('@', { query: '', start: 0, end: 1 }, person, [person]);

    expect(text).toBe(expectedText);
  });

  it('inserts a label that the parser resolves to the chosen participant', () => {
    const names = fc.constantFrom(
      null,
      'Alex',
      'Alex Kim',
      'Kim, Alex',
      'Dr. Alex Rossi',
      'Sam O’Neil',
      'Ada (Chair)',
      'Mary-Jo B.',
      'Олена Коваль',
      '김민수',
      '张伟',
    );

    fc.assert(
      fc.property(fc.array(names, { minLength: 1 }), (participantNames) => {
        const people = participantNames.map((name, index) => ({
          name,
          email: `p${index}@example.com`,
        }));

        const { text } = insertMention(
          'Order badges @',
          { query: '', start: 13, end: 14 },
          people[0],
          people,
        );

        expect(
          parseTaskSuggestion(`${text}by Friday`, { ...fixture.context, participants: people }),
        ).toEqual({ title: 'Order badges', ownerEmail: 'p0@example.com', dueDate: '2027-01-15' });
      }),
    );
  });
});
