import { createAccount, createEmailAddress, getSeededAccount, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { clickButton, fillFields, openSettings } from '../support/controls';
import { test } from '../support/fixtures';
import { goOffline } from '../support/offline';

test('settings', async ({ page }) => {
  await signIn(page, await getSeededAccount('ada'));
  await openSettings(page);
  await captureScreen(page, 'settings');

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

for (const label of ['Reminders', 'Appearance', 'Text size', 'Language']) {
  test(`${label} sheet`, async ({ page }) => {
    await signIn(page, await createAccount());
    await openSettings(page);
    await clickButton(page, new RegExp(label));
    await captureScreen(page, `settings-${label.toLowerCase().replace(' ', '-')}`);
  });
}

test('profile and change password', async ({ page }) => {
  await signIn(page, await createAccount());
  await openSettings(page);
  await clickButton(page, /Ada Okafor/);
  await captureScreen(page, 'settings-profile');

  await clickButton(page, 'Back');
  await clickButton(page, /Change password/);
  await fillFields(page, { 'Current password': 'wrong', 'New password': 'long password' });
  await clickButton(page, 'Save');
  await page.getByText('That password isn’t right.').waitFor();
  await captureScreen(page, 'settings-change-password');
});

test('long name, offline, and sign-out with an unsent write', async ({ page }) => {
  const name = 'Maria-Magdalena Okafor-Featherstonehaugh de la Cruz';
  const email = createEmailAddress('maria-magdalena.okafor-featherstonehaugh');
  await signIn(page, await createAccount({ name, email }));
  await goOffline(page);
  await page.getByRole('tab', { name: /Tasks/ }).click();
  await page.getByRole('button', { name: 'Add task' }).click();
  await fillFields(page, { Title: 'Book the hall' });
  await clickButton(page, 'Save task');
  await openSettings(page);
  await captureScreen(page, 'settings-offline');

  await clickButton(page, /Maria-Magdalena/);
  await captureScreen(page, 'settings-profile-offline');

  await clickButton(page, 'Back');
  await clickButton(page, 'Sign out');
  await page.getByText('1 change hasn’t been sent').waitFor();
  await captureScreen(page, 'settings-sign-out');
});
