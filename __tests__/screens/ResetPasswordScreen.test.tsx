import { screen } from '@testing-library/react-native';

import { createAccountServer } from '@tests/support/accounts';
import { fillFields, pressButton } from '@tests/support/controls';
import { renderApp } from '@tests/support/render-app';

async function renderCodeStep(code: string) {
  const app = await renderApp({
    user: null,
    route: 'ResetPassword',
    params: { email: 'ada@example.com' },
    server: createAccountServer(),
  });
  await pressButton('Send code');
  await fillFields({ '6-digit code': code, 'New password': 'long password' });
  return app;
}

it('signs in with the code and the new password', async () => {
  const { server } = await renderCodeStep('012345');

  await pressButton('Set password');

  expect(server.getRequests('post', '/auth/reset-password')).toMatchObject([
    { body: { email: 'ada@example.com', code: '012345', password: 'long password' } },
  ]);
  expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
});

it('reports an incomplete code', async () => {
  await renderCodeStep('012');

  await pressButton('Set password');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter the 6 digits from the email.');
});
