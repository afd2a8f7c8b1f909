import { resolveApiOrigin } from '@dev/api-origin';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete process.env.EXPO_PUBLIC_API_PORT;
});

it.each([
  [
    { EXPO_PUBLIC_API_URL: 'https://api.test.example', EXPO_PUBLIC_API_PORT: '5000' },
    'https://api.test.example',
  ],
  [{ EXPO_PUBLIC_API_PORT: '5000' }, 'http://laptop.test.example:5000'],
  [{}, 'http://laptop.test.example:8081'],
])('resolves %j to %s', (environment, expected) => {
  Object.assign(process.env, environment);

  expect(resolveApiOrigin('http://laptop.test.example:8081')).toBe(expected);
});
