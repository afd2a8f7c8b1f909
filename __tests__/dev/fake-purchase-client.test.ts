import { createFakePurchaseClient } from '@dev/billing/fake-purchase-client';

it('returns a receipt in the format that the development server accepts', async () => {
  const { receipt } = await createFakePurchaseClient('success').purchase();

  expect(receipt).toMatch(/^dev-receipt:[0-9a-f-]{36}$/);
});

it.each([
  ['cancel', 'cancelled'],
  ['failure', 'failed'],
])('reports outcome=%s as %s', async (outcome, status) => {
  expect(await createFakePurchaseClient(outcome).purchase()).toEqual({ status });
});

it('restores the last purchase after a restart', async () => {
  const purchase = await createFakePurchaseClient('success').purchase();

  expect(await createFakePurchaseClient('success').restore()).toEqual(purchase);
});

it('restores nothing before a purchase', async () => {
  expect(await createFakePurchaseClient('success').restore()).toEqual({ status: 'notFound' });
});
