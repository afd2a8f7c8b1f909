import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { createAccountServer, TRIAL_ENDS_AT } from '@tests/support/accounts';
import { getButton, pressButton, queryButton } from '@tests/support/controls';
import { renderApp } from '@tests/support/render-app';

const START_TRIAL = 'Start 30-day free trial';

function renderUpgrade(subscription: Partial<Schemas['Subscription']> = {}) {
  const server = createAccountServer(subscription);
  return renderApp({ route: 'Upgrade', params: { next: {} }, server });
}

it('acceptance check 1: opens instead of the meeting form for a free account', async () => {
  await renderApp({ server: createAccountServer() });

  await pressButton('New meeting');

  expect(getButton(START_TRIAL)).toBeOnTheScreen();
  expect(queryButton('Save meeting')).not.toBeOnTheScreen();
});

it.each([
  ['acceptance check 2: the trial', START_TRIAL, 'trial'],
  ['a purchase', 'Buy Pro', 'pro'],
])('%s continues to the meeting form', async (_, buttonName, expectedPlan) => {
  const { getStores } = await renderUpgrade();

  await pressButton(buttonName);

  expect(getStores().session.getState().account?.user.plan).toBe(expectedPlan);
  expect(getButton('Save meeting')).toBeOnTheScreen();
});

it('goes back after an upgrade that interrupted nothing', async () => {
  await renderApp({ route: 'Settings', server: createAccountServer() });
  await pressButton(/Subscription/);

  await pressButton('Buy Pro');

  expect(getButton(/Subscription/)).toHaveTextContent(/Pro/);
});

it('restores a purchase with the receipt from the store', async () => {
  const { server, services } = await renderUpgrade();
  services.purchaseClient.restore.mockResolvedValue({ status: 'purchased', receipt: 'earlier' });

  await pressButton('Restore purchase');

  expect(server.getRequests('post', '/billing/receipts')).toMatchObject([
    { body: { receipt: 'earlier' } },
  ]);
});

it('reports that there is no purchase to restore', async () => {
  await renderUpgrade();

  await pressButton('Restore purchase');

  expect(screen.getByRole('alert')).toHaveTextContent(/no earlier purchase/);
});

it('stays open without an error when the purchase is cancelled', async () => {
  const { services } = await renderUpgrade();
  services.purchaseClient.purchase.mockResolvedValue({ status: 'cancelled' });

  await pressButton('Buy Pro');

  expect(getButton('Buy Pro')).toBeEnabled();
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

it('reports a failed purchase', async () => {
  const { services } = await renderUpgrade();
  services.purchaseClient.purchase.mockResolvedValue({ status: 'failed' });

  await pressButton('Buy Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(/The store couldn’t complete that/);
});

it.each([
  [400, 'invalid_receipt', /couldn’t confirm that purchase/],
  [409, 'conflict', /belongs to another Minutebook account/],
  [503, 'service_unavailable', /Don’t buy again/],
] as const)('explains a %i for the receipt', async (status, code, message) => {
  const { server } = await renderUpgrade();
  server.fail('post', '/billing/receipts', { status, code });

  await pressButton('Buy Pro');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

it('offers only a purchase after the trial has ended', async () => {
  await renderUpgrade({ trialEndsAt: '2020-01-01T12:00:00.000Z', isTrialAvailable: false });

  expect(screen.getByRole('heading', { name: 'Your free trial has ended' })).toBeOnTheScreen();
  expect(queryButton(START_TRIAL)).not.toBeOnTheScreen();
});

it('shows when a running trial ends', async () => {
  await renderUpgrade({ plan: 'trial', trialEndsAt: TRIAL_ENDS_AT, isTrialAvailable: false });

  expect(screen.getByText(/You can create meetings until .*2099/)).toBeOnTheScreen();
});

it('offers to continue instead of a purchase on Pro', async () => {
  await renderUpgrade({ plan: 'pro', isTrialAvailable: false });

  expect(getButton('Continue')).toBeOnTheScreen();
  expect(queryButton('Buy Pro')).not.toBeOnTheScreen();
});

it.each([
  ['server', { isPurchaseAvailable: false }, {}],
  ['build', {}, { purchaseClient: null }],
])('shows the operator’s address when the %s has no purchases', async (_, plan, services) => {
  await renderApp({ route: 'Upgrade', server: createAccountServer(plan), services });

  expect(screen.getByText(/write to support@minutebook.example/)).toBeOnTheScreen();
  expect(queryButton('Buy Pro')).not.toBeOnTheScreen();
});

it('disables the trial while offline', async () => {
  const { goOffline } = await renderUpgrade();

  await goOffline();

  expect(getButton(START_TRIAL)).toBeDisabled();
});

it('loads the plan again on Retry', async () => {
  const server = createAccountServer();
  const stopFailing = server.fail('get', '/billing/plan', { status: 500, code: 'internal_error' });
  await renderApp({ route: 'Upgrade', server });
  stopFailing();

  await pressButton('Retry');

  expect(getButton(START_TRIAL)).toBeOnTheScreen();
});
