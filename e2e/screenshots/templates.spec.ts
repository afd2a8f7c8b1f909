import { createAccount } from '../support/accounts';
import { openTemplates } from '../support/agenda';
import { captureScreen } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { goOffline, goOnline } from '../support/offline';

const LIST_URL = '**/api/v1/templates';

test.describe.configure({ timeout: 240_000 });

test('the Templates tab and its form', async ({ page }) => {
  await openTemplates(page, await createAccount());
  await expect(page.getByText('No templates of your own yet')).toBeVisible();
  await captureScreen(page, 'templates-empty');
  await clickButton(page, 'New template');
  await clickButton(page, 'Save template');
  await captureScreen(page, 'template-form-errors');
  await clickButton(page, 'Cancel');
  await clickButton(page, /^Weekly team/);
  await clickButton(page, 'Edit a copy');
  await page.getByRole('textbox', { name: 'Template name' }).fill('Monday stand-up');
  await clickButton(page, /2\. Team updates$/);
  await captureScreen(page, 'template-form');
  await clickButton(page, 'Save template');
  await clickButton(page, /^Monday stand-up/);
  await expect(page.getByText('Template saved')).toBeHidden({ timeout: 15_000 });
  await captureScreen(page, 'template-sheet');
  await clickButton(page, 'Duplicate');
  await expect(page.getByText('Monday stand-up (copy)')).toBeVisible();
  await expect(page.getByText('Template saved')).toBeHidden({ timeout: 15_000 });
  await captureScreen(page, 'templates');
  await goOffline(page);
  await clickButton(page, /^Monday stand-up \(copy/);
  await captureScreen(page, 'template-sheet-offline');
  await clickButton(page, 'Close');
  await captureScreen(page, 'templates-offline');
  await goOnline(page);
  await page.getByRole('tab', { name: /Meetings/ }).click();
  await clickButton(page, 'New meeting');
  await page.getByRole('radio', { name: 'Template' }).click();
  await captureScreen(page, 'template-picker');
});

test('the Templates tab while loading', async ({ page }) => {
  await page.route(LIST_URL, () => undefined);
  await openTemplates(page, await createAccount());
  await captureScreen(page, 'templates-loading');
});

test('the Templates tab after a failed request', async ({ page }) => {
  await page.route(LIST_URL, (route) => route.abort());
  await openTemplates(page, await createAccount());
  await expect(page.getByText('Your templates didn’t load.')).toBeVisible();
  await captureScreen(page, 'templates-error');
});
