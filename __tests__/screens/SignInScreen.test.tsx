import { screen } from '@testing-library/react-native';

import { fillFields, pressButton, pressDialogButton } from '@tests/support/controls';
import { buildTask } from '@tests/support/factories';
import { renderApp, runAndSettle } from '@tests/support/render-app';

const CREDENTIALS = { Email: ' Ada@Example.com ', Password: ' pässword 長い ' };

async function renderFilledForm(fields = CREDENTIALS) {
  const app = await renderApp({ user: null });
  await fillFields(fields);
  return app;
}

it('sends the normalized address and the password as typed', async () => {
  const { server } = await renderFilledForm();

  await pressButton('Sign in');

  expect(server.getRequests('post', '/auth/sign-in')).toMatchObject([
    { body: { email: 'ada@example.com', password: CREDENTIALS.Password } },
  ]);
});

it('stays signed in after a restart', async () => {
  const { restartApp } = await renderFilledForm();
  await pressButton('Sign in');

  await restartApp();

  expect(screen.getByRole('heading', { name: 'Meetings' })).toBeOnTheScreen();
});

it('reports an incomplete address without a request', async () => {
  const { server } = await renderFilledForm({ ...CREDENTIALS, Email: 'ada@example' });

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address like name@example.com.');
  expect(server.requests).toEqual([]);
});

it.each([
  [401, 'invalid_credentials', 'That email and password don’t match.'],
  [429, 'too_many_attempts', 'Too many attempts. Wait a while and try again.'],
] as const)('shows a %i beside the password', async (status, code, message) => {
  const { server } = await renderFilledForm();
  server.fail('post', '/auth/sign-in', { status, code });

  await pressButton('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('keeps the input when the server is unreachable', async () => {
  const { server } = await renderFilledForm();
  server.setConnection('offline');

  await pressButton('Sign in');

  expect(await screen.findByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(/pässword/);
});

it('explains a 401 and fills in the address', async () => {
  const { server, getStores } = await renderApp();
  server.fail('get', '/me', { status: 401, code: 'unauthorized' });

  await runAndSettle(getStores().sessionActions.refreshUser);

  expect(screen.getByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(server.records.user.email);
});

it('closes an open confirmation on a 401', async () => {
  const task = buildTask();
  const { server, getStores } = await renderApp({
    route: 'Task',
    params: { taskId: task.id },
    tasks: [task],
  });
  await pressButton('More actions');
  await pressDialogButton('Delete task');
  await screen.findByText('Delete this task?');
  server.fail('get', '/me', { status: 401, code: 'unauthorized' });

  await runAndSettle(getStores().sessionActions.refreshUser);

  expect(screen.queryByText('Delete this task?')).not.toBeOnTheScreen();
});

it('passes the typed address to password reset', async () => {
  await renderFilledForm();

  await pressButton('Forgot your password?');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
});
