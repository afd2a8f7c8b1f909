import { createAccount, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { addFile, openFiles } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createMeeting } from '../support/meetings';
import { goOffline } from '../support/offline';
import { getTestEnvironment } from '../support/test-environment';

const DOCUMENT_URL = '**/documents/*';
const LONG_NAME = 'Протокол заседания правления садового товарищества за первый квартал.xlsx';

test('Files', async ({ page }) => {
  const organizer = await createAccount();
  const { title } = await createMeeting(organizer, { location: 'Library, room 2' });
  await signIn(page, organizer);
  await openFiles(page, title);
  await captureScreen(page, 'files-empty');

  await addFile(page, 'Accounts December.pdf', Buffer.alloc(1_250_000));
  await expect(page.getByText('1.2 MB')).toBeVisible();
  await addFile(page, LONG_NAME, Buffer.alloc(86_000));
  await expect(page.getByText('84 KB')).toBeVisible();
  await captureScreen(page, 'files-list');

  await clickButton(page, 'More actions for Accounts December.pdf');
  await captureScreen(page, 'files-menu');
  await clickButton(page, 'Delete');
  await expect(page.getByText(/removed for everyone/)).toBeVisible();
  await captureScreen(page, 'files-delete');
  await clickButton(page, 'Cancel');

  await page.route(DOCUMENT_URL, () => undefined, { times: 1 });
  await addFile(page, 'Roof damage.jpg', Buffer.alloc(1000));
  await expect(page.getByText(/Uploading/)).toBeVisible();
  await page.route(DOCUMENT_URL, (route) => route.abort());
  await addFile(page, 'Lease 2027.docx', Buffer.alloc(1000));
  await expect(page.getByText(/Upload failed/)).toBeVisible();
  await captureScreen(page, 'files-uploads');

  await goOffline(page);
  await captureScreen(page, 'files-offline');
});

test('the page of an expired document link', async ({ page }) => {
  await page.goto(`${getTestEnvironment().appUrl}/documents/expired`);
  await captureScreen(page, 'files-expired-link');
});
