import { expectAccessible } from './support/accessibility';
import { createAccount, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/offline';

test('opens Meetings for a signed-in user', async ({ page }) => {
  await signIn(page, await createAccount());

  await expect(page.getByRole('heading', { name: 'Meetings', exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('keeps the session when the app restarts offline', async ({ page }) => {
  await signIn(page, await createAccount());
  await goOffline(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Meetings', exact: true })).toBeVisible();
});

test('fetches the current user after reconnecting', async ({ page }) => {
  await signIn(page, await createAccount());
  await goOffline(page);
  await page.reload();
  await page.getByRole('heading', { name: 'Meetings', exact: true }).waitFor();
  const userResponse = page.waitForResponse('**/api/v1/me');

  await goOnline(page);

  expect((await userResponse).status()).toBe(200);
});

test('leaves another device signed out', async ({ page, secondPage }) => {
  await signIn(page, await createAccount());

  await secondPage.goto('/');

  await expect(secondPage.getByRole('heading', { name: 'Minutebook' })).toBeVisible();
});
