import { parseApiUrl } from '@/services/api-url';

it('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.test.example:8443/ ')).toBe('https://api.test.example:8443');
});

it.each([undefined, '', 'api.test.example', 'https://api.test.example/api/v1'])(
  'names the variable when its value is %p',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL=');
  },
);
