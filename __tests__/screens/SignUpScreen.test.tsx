import { screen } from '@testing-library/react-native';

import { createAccountServer } from '@tests/support/accounts';
import { fillFields, getButton, pressButton } from '@tests/support/controls';
import { advanceTime, renderApp } from '@tests/support/render-app';

const DETAILS = { 'Name (optional)': 'Ada', Email: 'ada@example.com', Password: 'long password' };

async function submitDetails(details = DETAILS) {
  const app = await renderApp({ user: null, route: 'SignUp', server: createAccountServer() });
  await fillFields(details);
  await pressButton('Continue');
  return app;
}

it('creates the account as soon as the code is complete', async () => {
  const { server } = await submitDetails();

  await fillFields({ '6-digit code': '012 345' });

  expect(server.getRequests('post', '/auth/sign-up').map(({ body }) => body)).toEqual([
    {
      name: 'Ada',
      email: 'ada@example.com',
      password: 'long password',
      code: '012345',
      language: 'en',
      timeZone: expect.any(String),
    },
  ]);
  expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
});

it('refuses a short password before it requests a code', async () => {
  const { server } = await submitDetails({ ...DETAILS, Password: 'short' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
  expect(server.requests).toEqual([]);
});

it('shows a wrong code beside the field', async () => {
  const { server } = await submitDetails();
  server.fail('post', '/auth/sign-up', { status: 400, code: 'invalid_code' });

  await fillFields({ '6-digit code': '012345' });

  expect(screen.getByRole('alert')).toHaveTextContent(/That code is wrong or has expired/);
});

it('goes back from the code to the entered details', async () => {
  await submitDetails();

  await pressButton('Back');

  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long password');
});

it.each([
  ['ada@example.com', 1],
  ['ada@example.org', 2],
])('requests another code only for a changed address: %s', async (email, requestCount) => {
  const { server } = await submitDetails();
  await pressButton('Use another address');
  await fillFields({ Email: email });

  await pressButton('Continue');

  expect(server.getRequests('post', '/auth/sign-up-code')).toHaveLength(requestCount);
});

it('allows one resend every 30 seconds', async () => {
  const { server } = await submitDetails();

  await pressButton('Send a new code');
  await pressButton('Send a new code');
  await advanceTime(30_000);

  expect(server.getRequests('post', '/auth/sign-up-code')).toHaveLength(2);
  expect(getButton('Send a new code')).toBeEnabled();
});
