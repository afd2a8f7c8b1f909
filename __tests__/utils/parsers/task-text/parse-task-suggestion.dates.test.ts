import fc from 'fast-check';

import { addCalendarDays, countDaysBetween, toLocalDate } from '@/utils/calendar-date';
import {
  parseTaskFields,
  parseTaskSuggestion,
} from '@/utils/parsers/task-text/parse-task-suggestion';
import fixture from '@tests/fixtures/task-suggestions.json';

// context.today is Monday 11 January 2027.
const { context, cases } = fixture;
const SAM = 'sam@example.com';
const FRIDAY = '2027-01-15';

function parseNote(text, overrides = {}) {
  return parseTaskSuggestion(text, { ...context, ...overrides });
}

it.each(cases)('parses the fixture $name', ({ input, expected, locale = context.locale }) => {
  expect(parseNote(input, { locale })).toEqual(expected);
});

it.each([
  '\u200eSam to book the hall by Fri\u00adday\u200b',
  'Sam\u00a0to\u00a0book\u00a0the\u202fhall\u00a0by\u00a0Friday',
  'Book the hall ＠sam by １５ January',
  '1.\tSam to book the hall by Friday',
  '– Sam to book the hall by Friday',
])('reads the pasted text %j as clean text', (text) => {
  expect(parseNote(text)).toEqual({ title: 'Book the hall', ownerEmail: SAM, dueDate: FRIDAY });
});

it('finds a due date before an ellipsis', () => {
  expect(parseNote('Sam to book the hall by Friday…').dueDate).toBe(FRIDAY);
});

describe.each(['en-GB', 'en-US', 'es-ES', 'fr-FR', 'it-IT'])('with locale %s', (locale) => {
  it.each([
    ['Sam needs to email the caterers by end of week', 'Email the caterers', FRIDAY],
    ['Sam’ll ring the bank by Thurs at the latest', 'Ring the bank', '2027-01-14'],
    ['AP: Sam to update the register - 22/01/2027', 'Update the register', '2027-01-22'],
    ['Sam to chase invoices by end of January', 'Chase invoices', '2027-01-31'],
    ['Sam to book the hall (by the 5th)', 'Book the hall', '2027-02-05'],
    ['Sam to buy iPads by Friday. They cost 300.', 'Buy iPads. They cost 300', FRIDAY],
    ['Sam\u00a0to  book the hall by\u00a0FRIDAY ', 'Book the hall', FRIDAY],
    ['Sam reservará la sala para el viernes', 'Reservar la sala', FRIDAY],
    ['Sam tiene que pagar antes del 3 de febrero', 'Pagar', '2027-02-03'],
    ['Sam hará el cartel pasado mañana', 'Hacer el cartel', '2027-01-13'],
    ['Sam se encargará de la comida para el 3/4', 'Encargarse de la comida', '2027-04-03'],
    ['Sam le enviará el acta en 3 días', 'Enviarle el acta', '2027-01-14'],
    ['Pedir las tarjetas @sam la semana que viene', 'Pedir las tarjetas', '2027-01-18'],
    ['Sam doit réserver la salle d’ici vendredi', 'Réserver la salle', FRIDAY],
    ['Sam enverra le budget avant le 3 février', 'Envoyer le budget', '2027-02-03'],
    ["Sam va appeler l'imprimeur après-demain", "Appeler l'imprimeur", '2027-01-13'],
    ["Sam s'occupe des boissons pour vendredi", "S'occuper des boissons", FRIDAY],
    ["@sam payer le loyer d'ici 2 semaines", 'Payer le loyer', '2027-01-25'],
    ['Sam deve prenotare la sala entro venerdì', 'Prenotare la sala', FRIDAY],
    ['Sam scriverà al comune la settimana prossima', 'Scrivere al comune', '2027-01-18'],
    ["Sam si occupa dei volantini entro l'8 marzo", 'Occuparsi dei volantini', '2027-03-08'],
    ['Ordinare i badge entro fine mese @sam', 'Ordinare i badge', '2027-01-31'],
  ])('parses %j', (text, title, dueDate) => {
    expect(parseNote(text, { locale })).toEqual({ title, ownerEmail: SAM, dueDate });
  });

  it.each([
    'Extend the lease by 2 weeks',
    'Hire the van for 2 weeks',
    'Raise the fee by 2.5',
    'Move the meeting to Friday',
    'Get the form signed by June',
    'Ask whether the hall is free tomorrow',
    'Email Priya re Monday',
    'Tell members that forms are due Friday',
    'Check where everyone sat',
    'Pay the rent by 31 February',
    'Revisar el acta del viernes',
    'Limpiar la sala por la mañana',
    'Alquilar la furgoneta por 2 semanas',
    'Relire le compte rendu de vendredi',
    'Louer la salle pour 2 semaines',
    'Rileggere il verbale di venerdì',
    'Affittare la sala per 2 settimane',
  ])('finds no deadline in %j', (title) => {
    expect(parseNote(`@sam ${title}`, { locale })).toEqual({
      title,
      ownerEmail: SAM,
      dueDate: null,
    });
  });

  it.each([
    'Sam said the roof is leaking',
    'Sam: the roof is leaking',
    'Sam to Priya: thank you',
    'Will Sam book the hall?',
    'Sam should have told us',
    '@sam will be away',
    'Thanks to @sam',
    'Many thanks @sam for the cakes',
    'We welcome @sam',
    '@sam said the roof is leaking',
    'The roof is leaking, according to @sam',
    'Proposed by @sam',
    'Is the hall free, @sam?',
    'Gracias a @sam',
    'Merci à @sam',
    'Grazie a @sam',
    'Sam to ',
    'Sam estará fuera la próxima semana',
    'Sam va a Madrid',
    'Sam sera absent demain',
    'Sam ne pourra pas venir',
    'Sam sarà assente domani',
  ])('suggests nothing for %j', (text) => {
    expect(parseNote(text, { locale })).toBeNull();
  });
});

it.each([
  ['Ada Okafor, Treasurer', 'Ada'],
  ['Cllr Jane Wu', 'Jane'],
  ['García López, Ana', 'Ana'],
])('finds the participant %j by the given name %s', (name, givenName) => {
  const participants = [{ name, email: 'member@example.com' }];

  const task = parseNote(`${givenName} to book the hall`, { participants });

  expect(task.ownerEmail).toBe('member@example.com');
});

it('does not read a Spanish present tense as a French future tense', () => {
  expect(parseNote('Sam espera la respuesta', { locale: 'es-ES' })).toBeNull();
});

it.each([
  'Cancel the meeting on Friday',
  'Send invitations by Friday 5pm',
  'Book the hall by Friday so that we can print',
  'Check the report on sales this week',
])('takes the due date but keeps its phrase in %j', (title) => {
  expect(parseNote(`Sam to ${title}`)).toEqual({ title, ownerEmail: SAM, dueDate: FRIDAY });
});

it.each([
  'Sam and Priya to agree the rota',
  'Send the quote to @sam',
  'Ask @sam about the keys',
  'Thank @sam for the cakes',
])('keeps the names that the title needs in %j', (title) => {
  expect(parseNote(title)).toEqual({ title, ownerEmail: SAM, dueDate: null });
});

it.each(["I'll pay tomorrow", 'Voy a pagar mañana', 'Je dois payer demain', 'Devo pagare domani'])(
  'leaves the owner empty for the first person in %j',
  (text) => {
    expect(parseNote(text)).toMatchObject({ ownerEmail: null, dueDate: '2027-01-12' });
  },
);

it('resolves a weekday to its next occurrence from any date', () => {
  fc.assert(
    fc.property(
      fc.nat(1500),
      fc.constantFrom('by Friday', 'para el viernes', "d'ici vendredi", 'entro venerdì'),
      (dayCount, phrase) => {
        const today = addCalendarDays(context.today, dayCount);

        const { dueDate } = parseNote(`@sam pay ${phrase}`, { today });

        expect(toLocalDate(dueDate).getDay()).toBe(5);
        expect([1, 2, 3, 4, 5, 6, 7]).toContain(countDaysBetween(today, dueDate));
      },
    ),
  );
});

describe('parseTaskFields', () => {
  it.each([
    ['Design the poster by Friday', 'Design the poster', null, FRIDAY],
    ['Sam: book the hall', 'Book the hall', SAM, null],
    ['June report', 'June report', null, null],
    ['iPad repair', 'iPad repair', null, null],
    ['Friday', 'Friday', null, FRIDAY],
  ])('parses %j without a trigger phrase', (text, title, ownerEmail, dueDate) => {
    expect(parseTaskFields(text, context)).toEqual({ title, ownerEmail, dueDate });
  });

  it('keeps every word that is not an owner, an auxiliary or a date', () => {
    const words = fc.constantFrom(
      'Sam',
      'to',
      '@priya',
      'by',
      'Friday',
      '3',
      'May',
      ',',
      'para',
      '\n',
      'zebra',
    );

    fc.assert(
      fc.property(fc.array(words, { maxLength: 12 }), (noteWords) => {
        const text = noteWords.join(' ');

        expect(parseTaskFields(text, context).title.match(/zebra/gi)?.length).toBe(
          text.match(/zebra/g)?.length,
        );
      }),
    );
  });

  it('returns a title for any text that is not blank', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(parseTaskFields(text, context).title === '').toBe(text.trim() === '');
      }),
    );
  });
});
