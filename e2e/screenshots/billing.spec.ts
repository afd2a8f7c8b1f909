import type { Page } from '@playwright/test';

import { createAccount, getSeededAccount, signIn, type Account } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { clickButton, openSettings } from '../support/controls';
import { test } from '../support/fixtures';
import { goOffline } from '../support/offline';

const PLAN_URL = '**/billing/plan';

async function openUpgrade(page: Page, account: Account, url?: string) {
  await signIn(page, account, url);
  await openSettings(page);
  await clickButton(page, /Subscription/);
}

test('trial available, failed purchase and offline', async ({ page }) => {
  await openUpgrade(page, await createAccount({ plan: 'free' }), '/?purchase=failure');
  await page.getByRole('button', { name: 'Buy Pro' }).waitFor();
  await captureScreen(page, 'upgrade');

  await clickButton(page, 'Buy Pro');
  await captureScreen(page, 'upgrade-failed');

  await goOffline(page);
  await captureScreen(page, 'upgrade-offline');
});

test('running trial and Pro', async ({ page }) => {
  await openUpgrade(page, await createAccount());
  await page.getByRole('button', { name: 'Buy Pro' }).waitFor();
  await captureScreen(page, 'upgrade-trial');

  await clickButton(page, 'Buy Pro');
  await page.getByText('You now have Pro').waitFor();
  await page.reload();
  await openSettings(page);
  await clickButton(page, /Subscription/);
  await captureScreen(page, 'upgrade-pro');
});

test('ended trial', async ({ page }) => {
  await openUpgrade(page, await getSeededAccount('omar'));
  await page.getByRole('button', { name: 'Buy Pro' }).waitFor();
  await captureScreen(page, 'upgrade-trial-ended');
});

test('purchases unavailable', async ({ page }) => {
  await page.route(PLAN_URL, async (route) => {
    const response = await route.fetch();
    const json = { ...(await response.json()), isPurchaseAvailable: false };
    await route.fulfill({ response, json });
  });
  await openUpgrade(page, await createAccount({ plan: 'free' }));
  await page.getByText(/Purchases aren’t available/).waitFor();
  await captureScreen(page, 'upgrade-purchases-unavailable');
});

test('first load', async ({ page }) => {
  await page.route(PLAN_URL, () => undefined);
  await openUpgrade(page, await createAccount({ plan: 'free' }));
  await captureScreen(page, 'upgrade-loading');
});

test('load failure', async ({ page }) => {
  const headers = { 'X-Server-Time': String(Date.now()) };
  await page.route(PLAN_URL, (route) => route.fulfill({ status: 500, headers, json: {} }));
  await openUpgrade(page, await createAccount({ plan: 'free' }));
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'upgrade-error');
});
