import fc from 'fast-check';

import { extractCode, validateNewPassword } from '@/utils/account-fields';

describe('extractCode', () => {
  it.each([
    ['012345', '012345'],
    [' 012 345\n', '012345'],
    ['０１２３４５', '012345'],
    ['It works for 10 minutes: 012345.', '012345'],
    ['0123456', '012345'],
    ['01a', '01'],
  ])('reads %j as %j', (text, expectedCode) => {
    expect(extractCode(text)).toBe(expectedCode);
  });

  it('returns at most six digits for any text', () => {
    fc.assert(fc.property(fc.string(), (text) => /^\d{0,6}$/.test(extractCode(text))));
  });
});

describe('validateNewPassword', () => {
  it.each([
    [7, { reason: 'tooShort', limit: 8 }],
    [8, null],
    [128, null],
    [129, { reason: 'tooLong', limit: 128 }],
  ])('counts %i astral characters as the server does', (length, expectedError) => {
    expect(validateNewPassword('𠮷'.repeat(length))).toEqual(expectedError);
  });
});
