import { createAccount, createEmailAddress, signIn } from '../support/accounts';
import { captureEmail, captureScreen, captureWithText } from '../support/capture-screen';
import { clickButton, fillFields } from '../support/controls';
import { test } from '../support/fixtures';
import { goOffline } from '../support/offline';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await fillFields(page, { Email: 'ada@riverside.example', Password: 'long password' });
  await captureScreen(page, 'accounts-sign-in');

  await fillFields(page, { Email: createEmailAddress() });
  await clickButton(page, 'Sign in');
  await page.getByText('That email and password don’t match.').waitFor();
  await captureScreen(page, 'accounts-sign-in-error');
});

test('sign in while offline and while the request is pending', async ({ page }) => {
  await page.goto('/');
  await fillFields(page, { Email: 'ada@riverside.example', Password: 'long password' });
  await goOffline(page);
  await clickButton(page, 'Sign in');
  await captureWithText(page, /Check your connection/, 'accounts-sign-in-offline');

  await page.route('**/auth/sign-in', () => undefined);
  await clickButton(page, 'Sign in');
  await page.getByText(/Check your connection/).waitFor({ state: 'hidden' });
  await captureScreen(page, 'accounts-sign-in-pending');
});

test('sign in after the session has ended', async ({ page }) => {
  const account = await createAccount();
  const { api, password } = account;
  await signIn(page, account);
  await api.POST('/me/password', { body: { currentPassword: password, newPassword: password } });
  await page.reload();
  await page.getByText(/Anything unsent is safe/).waitFor();
  await captureScreen(page, 'accounts-sign-in-expired');
});

test('sign up', async ({ page }) => {
  const email = createEmailAddress('ada');
  await page.goto('/');
  await clickButton(page, 'Create a free account');
  await captureScreen(page, 'accounts-sign-up');

  await fillFields(page, { 'Name (optional)': 'Ada Okafor', Email: 'ada@', Password: 'short' });
  await clickButton(page, 'Continue');
  await captureScreen(page, 'accounts-sign-up-errors');

  await fillFields(page, { Email: email, Password: 'long password' });
  await clickButton(page, 'Continue');
  await fillFields(page, { '6-digit code': '4821' });
  await captureScreen(page, 'accounts-sign-up-code');

  await captureEmail(page, email, /code/, 'accounts-email-code');
});

test('reset password', async ({ page }) => {
  const email = createEmailAddress('ada');
  await page.goto('/');
  await clickButton(page, 'Forgot your password?');
  await fillFields(page, { Email: email });
  await captureScreen(page, 'accounts-reset');

  await clickButton(page, 'Send code');
  await fillFields(page, { '6-digit code': '482105', 'New password': 'long password' });
  await clickButton(page, 'Set password');
  await page.getByText(/That code is wrong/).waitFor();
  await captureScreen(page, 'accounts-reset-wrong-code');

  await captureEmail(page, email, /no Minutebook account/, 'accounts-email-no-account');
});

for (const name of ['terms', 'privacy']) {
  test(`${name} page`, async ({ page }) => {
    await page.goto(`/${name}`);
    await captureScreen(page, `accounts-${name}`);
  });
}
