import fc from 'fast-check';

import { parseAgenda } from '@/utils/parsers/agenda/parse-agenda';
import agendaFormats from '@tests/fixtures/agenda-formats.json';
import pastedAgendas from '@tests/fixtures/pasted-agendas.json';

const titleArbitrary = fc.constantFrom(
  'Year-end accounts',
  '2027 budget',
  'IT report',
  'Footpath survey (second draft)',
  'Finance – to agree the payments',
  'Réunion de rentrée',
  '预算冻结',
  'C# style guide',
);
const itemsArbitrary = fc.array(
  fc.record({
    title: titleArbitrary,
    presenter: fc.constantFrom('Ada Okafor', 'Zoë Müller', 'Dr. Rao', 'Treasurer'),
    minutes: fc.integer({ min: 1, max: 240 }),
  }),
  { minLength: 2, maxLength: 12 },
);
const markerArbitrary = fc.constantFrom(
  () => '',
  () => '- ',
  () => '•\t',
  (index) => `${index + 1}. `,
  (index) => `(${index + 1}) `,
  (index) => `${String.fromCharCode(65 + index)}. `,
);
const formatArbitrary = fc.constantFrom(
  ({ title, presenter, minutes }) => `${title} - ${presenter} (${minutes} min)`,
  ({ title, presenter, minutes }) => `${title} (${minutes}m, ${presenter})`,
  ({ title, presenter, minutes }) => `${title} [${presenter}, ${minutes} minutos]`,
  ({ title, presenter, minutes }) => `${title}\t${presenter}\t${minutes} mins`,
);

function formatClock(minutes) {
  return `${Math.floor(minutes / 60) % 24}:${String(minutes % 60).padStart(2, '0')}`;
}

describe('parseAgenda', () => {
  it.each([...pastedAgendas, ...agendaFormats])('parses $name', ({ input, expected }) => {
    expect(parseAgenda(input)).toEqual(expected);
  });

  it('returns no items for whitespace and separator lines', () => {
    expect(parseAgenda(' \n\t\n-----\n')).toEqual([]);
  });

  it('returns every item of a 100,000-character agenda', () => {
    expect(parseAgenda('- Budget (5 minutes)'.padEnd(24).concat('\n').repeat(4000))).toHaveLength(
      4000,
    );
  });

  it('recovers the items from any combination of marker, format and line ending', () => {
    const lineEndingArbitrary = fc.constantFrom('\n', '\r\n', '\r', '\n\n');
    fc.assert(
      fc.property(
        itemsArbitrary,
        markerArbitrary,
        formatArbitrary,
        lineEndingArbitrary,
        (items, getMarker, formatItem, lineEnding) => {
          const lines = items.map((item, index) => getMarker(index) + formatItem(item));

          expect(parseAgenda(lines.join(lineEnding))).toEqual(items);
        },
      ),
    );
  });

  it('returns the length of any time range, including one that spans midnight', () => {
    fc.assert(
      fc.property(
        fc.nat(1439),
        fc.integer({ min: 1, max: 240 }),
        titleArbitrary,
        (start, minutes, title) => {
          const line = `${formatClock(start)}-${formatClock(start + minutes)} ${title}`;

          expect(parseAgenda(line)).toEqual([{ title, presenter: null, minutes }]);
        },
      ),
    );
  });

  it('ignores an invisible character at any index', () => {
    const text = 'Agenda\n1. Budget - Ada Okafor (15 min)\n2. 10:00-10:30 Hiring';
    const characterArbitrary = fc.constantFrom('\u200b', '\u200d', '\u200e', '\u00ad', '\ufeff');
    fc.assert(
      fc.property(fc.nat(text.length), characterArbitrary, (index, character) => {
        expect(parseAgenda(text.slice(0, index) + character + text.slice(index))).toEqual(
          parseAgenda(text),
        );
      }),
    );
  });

  it('returns trimmed, non-empty titles and at most 240 minutes for any text', () => {
    const unit = fc.constantFrom(...'\n\t -–|()[]*#.:,19hmA', '10:00', '300 min', 'Ada', 'Agenda');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), (text) => {
        const invalidItems = parseAgenda(text).filter(
          ({ title, minutes }) => title === '' || title !== title.trim() || minutes > 240,
        );

        expect(invalidItems).toEqual([]);
      }),
      { numRuns: 1000 },
    );
  });
});

it.each([
  'Item,Presenter,Minutes\n"Fees, grants",Ada Okafor,15',
  'Item;Presenter;Minutes\nFees, grants;Ada Okafor;15',
  '"Minutes","Presenter","Item"\n"15","Ada Okafor","Fees, grants"',
  'Item\tPresenter\tMinutes\nFees, grants\tAda Okafor\t１５',
])('reads the columns of %j', (text) => {
  expect(parseAgenda(text)).toEqual([
    { title: 'Fees, grants', presenter: 'Ada Okafor', minutes: 15 },
  ]);
});
