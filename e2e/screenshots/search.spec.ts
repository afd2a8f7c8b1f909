import { getSeededAccount, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { goOffline } from '../support/offline';

const SEARCH_URL = '**/search?*';

test('Search', async ({ page }) => {
  await signIn(page, await getSeededAccount('ada'));
  await clickButton(page, /^Search/);
  const field = page.getByRole('searchbox');
  await captureScreen(page, 'search-start');

  const releaseRequests = await holdRequests(page, SEARCH_URL);
  await field.fill('hall');
  await captureScreen(page, 'search-loading');
  await releaseRequests();

  await field.fill('roof');
  await field.press('Enter');
  await expect(page.getByRole('button', { name: /roof/i }).last()).toBeVisible();
  await captureScreen(page, 'search-results');

  await field.fill('zebra crossing');
  await field.press('Enter');
  await page.getByRole('radio', { name: 'Decisions' }).click();
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'search-no-results');

  await field.fill('');
  await captureScreen(page, 'search-recent');

  await page.route(SEARCH_URL, (route) => route.abort());
  await field.fill('budget');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-error');

  await goOffline(page);
  await captureScreen(page, 'search-offline');
});
