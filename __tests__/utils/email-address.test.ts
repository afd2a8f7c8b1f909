import { isValidEmailAddress, normalizeEmailAddress } from '@/utils/email-address';

it.each([' Ada@Example.COM\n', '\u202aada@example.com\u202c', 'ａｄａ＠example.com'])(
  'normalizes %j',
  (address) => {
    expect(normalizeEmailAddress(address)).toBe('ada@example.com');
  },
);

it.each(['x@test.example', "sam.o'neil+board@mail.example.com", 'олена@приклад.укр'])(
  'accepts %s',
  (address) => {
    expect(isValidEmailAddress(address)).toBe(true);
  },
);

it.each([
  '',
  'ada@',
  '@example.com',
  'ada@example',
  'ada@@example.com',
  'ada..okafor@example.com',
  'ada okafor@example.com',
  'ada@-example.com',
  'ada@192.0.2.1',
  'ada@office.local',
  `${'a'.repeat(65)}@example.com`,
])('rejects %j', (address) => {
  expect(isValidEmailAddress(address)).toBe(false);
});
