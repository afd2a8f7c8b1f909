import { createAccount, createEmailAddress, signIn } from './support/accounts';
import { clickButton, fillFields, openSettings } from './support/controls';
import { expect, test } from './support/fixtures';
import { extractCode, waitForEmail } from './support/inbox';

const PASSWORD = 'pässword 長い phrase';

test('a new user signs up with the emailed code and stays signed in', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await clickButton(page, 'Create a free account');
  await fillFields(page, { Email: email.toUpperCase(), Password: PASSWORD });
  await clickButton(page, 'Continue');

  await fillFields(page, { '6-digit code': extractCode(await waitForEmail(email)) });
  await page.getByRole('heading', { name: 'Meetings', exact: true }).waitFor();
  await page.reload();

  await openSettings(page);
  await expect(page.getByText(email)).toBeVisible();
});

test('a password reset signs the other device out', async ({ page, secondPage }) => {
  const account = await createAccount();
  await signIn(secondPage, account);
  await page.goto('/');
  await fillFields(page, { Email: account.email });
  await clickButton(page, 'Forgot your password?');
  await clickButton(page, 'Send code');
  const code = extractCode(await waitForEmail(account.email, /reset/));

  await fillFields(page, { '6-digit code': code, 'New password': PASSWORD });
  await clickButton(page, 'Set password');

  await expect(page.getByRole('heading', { name: 'Meetings', exact: true })).toBeVisible();
  await secondPage.reload();
  await expect(secondPage.getByText(/Anything unsent is safe/)).toBeVisible();
});

test('a changed password signs in after sign-out', async ({ page }) => {
  const account = await createAccount();
  await signIn(page, account);
  await openSettings(page);
  await clickButton(page, /Change password/);
  await fillFields(page, { 'Current password': account.password, 'New password': PASSWORD });
  await clickButton(page, 'Save');
  await clickButton(page, 'Sign out');

  await fillFields(page, { Email: account.email, Password: PASSWORD });
  await clickButton(page, 'Sign in');

  await expect(page.getByRole('heading', { name: 'Meetings', exact: true })).toBeVisible();
});
