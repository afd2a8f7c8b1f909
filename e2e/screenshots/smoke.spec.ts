import { getSeededAccount, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';

test('the first screen after sign-in', async ({ page }) => {
  await signIn(page, await getSeededAccount('ada'));
  await expect(page.getByRole('heading', { name: 'Meetings', exact: true })).toBeVisible();

  await captureScreen(page, 'first-screen');
});
