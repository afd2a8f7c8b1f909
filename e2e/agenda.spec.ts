import type { Page } from '@playwright/test';

import { createAccount, readBody, signIn, type Account } from './support/accounts';
import { getItemTitles, openAgenda, openTemplates, typeEntries } from './support/agenda';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeeting, selectMeetingAction } from './support/meetings';

const ITEMS = ['Welcome', 'Budget', 'Fair'].map((title) => ({ title, minutes: 15 }));

async function listStoredItems({ api }: Account, meetingId: string) {
  const params = { path: { meetingId } };
  return (await readBody(api.GET('/meetings/{meetingId}', { params }))).agendaItems;
}

async function dragItem(page: Page, title: string, distance: number) {
  const handle = page.getByRole('button', { name: `Reorder “${title}”` });
  const box = await handle.boundingBox();
  if (!box) throw new Error(`The handle of title=${title} is not visible.`);
  await handle.hover();
  await page.mouse.down();
  // The drag starts after a long press.
  await page.waitForTimeout(600);
  await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distance, { steps: 20 });
  await page.mouse.up();
}

test('acceptance check 3: a meeting from a template has its items in order', async ({ page }) => {
  await openTemplates(page, await createAccount());
  await clickButton(page, 'New template');
  await page.getByRole('textbox', { name: 'Template name' }).fill('Fair planning');
  await typeEntries(page, 'Add an item', ['Stalls (20 min)', 'Volunteers (15 min)', 'Publicity']);
  await clickButton(page, 'Save template');

  await clickButton(page, /^Fair planning/);
  await clickButton(page, 'Create a meeting');
  await clickButton(page, 'Save meeting');

  await expect(page.getByRole('tab', { name: /Agenda/ })).toBeVisible();
  await expect(getItemTitles(page)).toHaveText(['1. Stalls', '2. Volunteers', '3. Publicity']);
});

test('typed, pasted and edited items are stored in order', async ({ page }) => {
  const account = await createAccount();
  const meeting = await createMeeting(account);
  await openAgenda(page, account);

  await typeEntries(page, 'Add an item', ['Welcome', 'Budget (10 min)']);
  await clickButton(page, 'Paste a list');
  await page.getByRole('textbox', { name: 'Your list' }).fill('a) Fair (1 hour)\nb) Roof');
  await clickButton(page, 'Check the items');
  await clickButton(page, 'Add 2 items');
  await clickButton(page, /2\. Budget/);
  await clickButton(page, 'Ada Okafor');
  await clickButton(page, 'Done');

  await expect
    .poll(() => listStoredItems(account, meeting.id))
    .toMatchObject([
      { title: 'Welcome', minutes: 0 },
      { title: 'Budget', minutes: 10, presenter: 'Ada Okafor' },
      { title: 'Fair', minutes: 60 },
      { title: 'Roof' },
    ]);
});

test('dragging an item reorders the agenda', async ({ page }) => {
  const account = await createAccount();
  const meeting = await createMeeting(account, { agendaItems: ITEMS });
  await openAgenda(page, account);

  await dragItem(page, 'Welcome', 110);

  await expect(getItemTitles(page)).toHaveText(['1. Budget', '2. Fair', '3. Welcome']);
  await expect
    .poll(() => listStoredItems(account, meeting.id))
    .toMatchObject([{ title: 'Budget' }, { title: 'Fair' }, { title: 'Welcome' }]);
});

test('an agenda is saved as a template', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account, { agendaItems: ITEMS });
  await openAgenda(page, account);

  await selectMeetingAction(page, 'Save as template');
  await clickButton(page, 'Save');

  await expect(page.getByText('Template saved')).toBeVisible();
  const { items } = await readBody(account.api.GET('/templates'));
  expect(items).toMatchObject([{ name: 'Board meeting', items: ITEMS }]);
});

test('the organizer accepts a proposed item', async ({ page, secondPage }) => {
  const organizer = await createAccount();
  const participant = await createAccount({ name: 'Sam Lind', plan: 'free' });
  await createMeeting(organizer, { participants: [{ email: participant.email }] });
  await openAgenda(secondPage, participant);
  await typeEntries(secondPage, 'Propose an item', ['Bike racks']);
  await expect(secondPage.getByText('Waiting for the organizer')).toBeVisible();

  await openAgenda(page, organizer);
  await clickButton(page, 'Accept “Bike racks”');

  await expect(page.getByRole('button', { name: /1\. Bike racks.*Sam Lind/ })).toBeVisible();
});

test('a search result opens an agenda of 200 items at the match', async ({ page }) => {
  const account = await createAccount();
  const agendaItems = Array.from({ length: 199 }, (_, index) => ({ title: `Topic ${index + 1}` }));
  await createMeeting(account, { agendaItems: [...agendaItems, { title: 'Boiler' }] });
  await signIn(page, account);

  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('boiler');
  await clickButton(page, /Boiler/);

  await expect(page.getByText('200. Boiler')).toBeInViewport({ timeout: 20_000 });
});

test('the last of many pasted items can be reached', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account);
  await openAgenda(page, account);
  await clickButton(page, 'Paste a list');
  await page.getByRole('textbox', { name: 'Your list' }).fill('- Topic\n'.repeat(10));
  await clickButton(page, 'Check the items');

  await clickButton(page, 'Remove item 10');

  await expect(page.getByRole('button', { name: 'Add 9 items' })).toBeInViewport();
});
