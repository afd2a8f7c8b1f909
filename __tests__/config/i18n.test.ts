import { createI18n, resolveLanguage } from '@/config/i18n';

it.each([
  ['it', ['fr'], 'it'],
  ['system', ['de', null, 'fr', 'es'], 'fr'],
  ['system', ['de'], 'en'],
] as const)(
  'resolves preference %s with device languages %j to %s',
  (preference, codes, expected) => {
    expect(resolveLanguage(preference, codes)).toBe(expected);
  },
);

it('interpolates markup and nested-key syntax as plain text', () => {
  const text = createI18n('en').t('list', { leadingItems: '<b> & $t(save)', lastItem: 'O’Neil' });

  expect(text).toBe('<b> & $t(save) and O’Neil');
});
