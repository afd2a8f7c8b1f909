import { resources } from '@/config/i18n';

const PLURAL_SUFFIX = /_(one|many|other)$/;
const PLACEHOLDER = /{{\s*(\w+)[^}]*}}/g;
const STRAIGHT_QUOTE = /['"]/;
const MISSING_NO_BREAK_SPACE = /[^\u00a0](?:[?!;»]|:(?!\/\/))|«[^\u00a0]/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the sorted placeholders of all its forms. */
function getPlaceholdersByKey(language) {
  const placeholdersByKey = {};
  for (const [key, text] of flattenMessages(resources[language])) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const names = [...text.matchAll(PLACEHOLDER)].map((match) => match[1]);
    placeholdersByKey[baseKey] = [
      ...new Set([...(placeholdersByKey[baseKey] ?? []), ...names]),
    ].sort();
  }
  return placeholdersByKey;
}

function getPluralKeys(language) {
  return flattenMessages(resources[language])
    .map(([key]) => key)
    .filter((key) => PLURAL_SUFFIX.test(key));
}

it.each(['es', 'fr', 'it'])('%s has the keys and placeholders of English', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});

it('has no-break spaces around French punctuation', () => {
  const messages = flattenMessages(resources.fr);

  expect(messages.filter(([, text]) => MISSING_NO_BREAK_SPACE.test(text))).toEqual([]);
});

describe.each(Object.keys(resources))('%s', (language) => {
  it('has exactly the plural forms that the language uses', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const baseKeys = new Set(getPluralKeys('en').map((key) => key.replace(PLURAL_SUFFIX, '')));
    const expectedKeys = [...baseKeys].flatMap((key) =>
      pluralCategories.map((category) => `${key}_${category}`),
    );

    expect(getPluralKeys(language).sort()).toEqual(expectedKeys.sort());
  });

  it('has no straight quotation mark or apostrophe', () => {
    const messages = flattenMessages(resources[language]);

    expect(messages.filter(([, text]) => STRAIGHT_QUOTE.test(text))).toEqual([]);
  });

  it('has no blank message', () => {
    expect(flattenMessages(resources[language]).filter(([, text]) => !text.trim())).toEqual([]);
  });
});
