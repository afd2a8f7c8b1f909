import { createAccount, getSeededAccount } from '../support/accounts';
import { openAgenda, typeEntries } from '../support/agenda';
import { captureScreen } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createMeeting, selectMeetingAction } from '../support/meetings';
import { goOffline } from '../support/offline';

const PASTED_TEXT = `Agenda
1. Welcome and apologies (5 min)
2. Treasurer’s report – Priya Nair (20 min)
3. Whether to replace the clubhouse roof this summer or to repair it for two more years (1 hour)
4. Spring fair (15 min)`;

test.describe.configure({ timeout: 240_000 });

test('a board meeting’s agenda', async ({ page }) => {
  await openAgenda(page, await getSeededAccount('ada'), 'board meeting');
  await expect(page.getByText(/min planned/)).toBeVisible();
  await captureScreen(page, 'agenda');
  await page.getByRole('button', { name: 'Paste a list' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'agenda-end');
  await goOffline(page);
  await page.getByRole('textbox', { name: 'Add an item' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'agenda-offline');
});

test('building an agenda', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account, { participants: [{ email: 'sam@test.example', name: 'Sam Lind' }] });
  await openAgenda(page, account);
  await captureScreen(page, 'agenda-empty');
  await clickButton(page, 'Paste a list');
  await captureScreen(page, 'agenda-paste');
  await page.getByRole('textbox', { name: 'Your list' }).fill(PASTED_TEXT);
  await clickButton(page, 'Check the items');
  await captureScreen(page, 'agenda-paste-review');
  await clickButton(page, 'Add 4 items');
  await clickButton(page, /4\. Spring fair/);
  await captureScreen(page, 'agenda-edit');
  await page.getByRole('textbox', { name: 'Title' }).clear();
  await captureScreen(page, 'agenda-edit-invalid');
  await page.getByRole('textbox', { name: 'Title' }).fill('Spring fair');
  await clickButton(page, 'Delete item');
  await captureScreen(page, 'agenda-delete');
  await clickButton(page, 'Cancel');
  await clickButton(page, 'Defer to next meeting');
  await captureScreen(page, 'agenda-too-long');
  await selectMeetingAction(page, 'Save as template');
  await captureScreen(page, 'agenda-save-as-template');
  await clickButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.route('**/agenda-items', (route) => route.abort());
  await typeEntries(page, 'Add an item', ['Any other business']);
  await expect(page.getByText(/^Not saved/)).toBeVisible();
  await captureScreen(page, 'agenda-not-saved');
});

test('proposals', async ({ page, secondPage }) => {
  const organizer = await createAccount();
  const participant = await createAccount({ name: 'Sam Lind', plan: 'free' });
  await createMeeting(organizer, {
    participants: [{ email: participant.email }],
    agendaItems: [
      { title: 'Welcome and apologies', presenter: 'Ada', minutes: 10 },
      { title: 'Treasurer’s report', presenter: 'Priya', minutes: 30 },
    ],
  });
  await openAgenda(page, participant);
  await typeEntries(page, 'Propose an item', ['Bike racks by the side entrance']);
  await expect(page.getByText('Waiting for the organizer')).toBeVisible();
  await captureScreen(page, 'agenda-participant');
  await openAgenda(secondPage, organizer);
  await captureScreen(secondPage, 'agenda-proposals');
});
