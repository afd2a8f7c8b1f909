import { readFile } from 'node:fs/promises';

import { createAccount, createEmailAddress, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { addFile, openFiles } from './support/documents';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createMeeting } from './support/meetings';

const DOCUMENT_LINK = /http\S+\/documents\/\S+/;

test('files keep their exact names and bytes', async ({ page }) => {
  const organizer = await createAccount();
  const { title } = await createMeeting(organizer);
  await signIn(page, organizer);
  await openFiles(page, title);

  for (const name of ['Протокол.pdf', '議事録.pdf']) {
    await addFile(page, name, Buffer.from(name));
    const downloadEvent = page.waitForEvent('download');
    await clickButton(page, new RegExp(`^${name}`));
    const download = await downloadEvent;

    expect(download.suggestedFilename()).toBe(name);
    expect(await readFile(await download.path(), 'utf8')).toBe(name);
  }
});

test('a participant without an account downloads a file from the agenda email', async ({
  page,
}) => {
  const organizer = await createAccount();
  const email = createEmailAddress('june');
  const { title } = await createMeeting(organizer, { participants: [{ email }] });
  await signIn(page, organizer);
  await openFiles(page, title);
  await addFile(page, 'Accounts.pdf', Buffer.from('%PDF accounts'));
  await expect(page.getByText('1 KB · Ada')).toBeVisible();

  await page.getByRole('tab', { name: /Agenda/ }).click();
  await clickButton(page, 'Send agenda');
  await clickButton(page, /Send from Minutebook/);

  const [link] = DOCUMENT_LINK.exec((await waitForEmail(email, /^Agenda/)).text);
  expect(await (await fetch(link)).text()).toBe('%PDF accounts');
});

test('a free participant retries a failed upload', async ({ page }) => {
  const [organizer, sam] = await Promise.all([
    createAccount(),
    createAccount({ name: 'Sam Lind', plan: 'free' }),
  ]);
  const { title } = await createMeeting(organizer, { participants: [{ email: sam.email }] });
  await signIn(page, sam);
  await openFiles(page, title);
  await page.route(/\/documents/, (route) => route.abort(), { times: 1 });
  await addFile(page, 'Accounts.pdf', Buffer.from('%PDF accounts'));

  await clickButton(page, 'Retry uploading Accounts.pdf');

  await expect(page.getByText('1 KB · Sam')).toBeVisible();
});
