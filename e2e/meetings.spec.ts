import { createAccount, createEmailAddress, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeeting, selectMeetingAction } from './support/meetings';
import { addTaskNote } from './support/notes';

test('acceptance check 4: a follow-up lists only the open task', async ({ page }) => {
  const account = await createAccount();
  const meeting = await createMeeting(account);
  await addTaskNote(account, meeting, 'Get three roof quotes');
  const taskId = await addTaskNote(account, meeting, 'Renew the insurance');
  await account.api.PATCH('/tasks/{taskId}', {
    params: { path: { taskId } },
    body: { status: 'done', updatedAt: new Date().toISOString() },
  });
  await signIn(page, account);

  await clickButton(page, 'New meeting');
  await page.getByRole('radio', { name: 'Follow-up' }).click();
  await page.getByRole('radio', { name: /Board meeting/ }).click();
  await expect(page.getByText('1 open task carries over')).toBeVisible();
  await clickButton(page, 'Save meeting');

  await expect(page.getByText('Get three roof quotes')).toBeVisible();
  await expect(page.getByText('Renew the insurance')).toBeHidden();
});

test('acceptance check 11: the form stays usable without calendar access', async ({ page }) => {
  await signIn(page, await createAccount(), '/?calendar=denied');
  await clickButton(page, 'New meeting');

  await clickButton(page, 'Import from calendar');
  await expect(page.getByText('isn’t allowed to read your calendar')).toBeVisible();
  await page.getByLabel('Title').fill('Annual meeting');
  await clickButton(page, 'Save meeting');

  await expect(page.getByRole('heading', { name: 'Annual meeting' })).toBeVisible();
});

test('the next occurrence of an imported series is a follow-up', async ({ page }) => {
  await signIn(page, await createAccount());
  const occurrences = page.getByRole('dialog').getByRole('button', { name: /Volunteer check-in/ });
  await clickButton(page, 'New meeting');
  await clickButton(page, 'Import from calendar');
  await occurrences.first().click();
  await clickButton(page, 'Save meeting');
  await clickButton(page, 'Back');

  await clickButton(page, 'New meeting');
  await clickButton(page, 'Import from calendar');
  await expect(occurrences.first()).toContainText('Imported');
  await occurrences.nth(1).click();
  await expect(page.getByRole('radio', { name: 'Follow-up' })).toBeChecked();
  await clickButton(page, 'Save meeting');

  await expect(page.getByRole('button', { name: 'Previous meeting' })).toBeVisible();
});

test('a save that is repeated after a lost response creates one meeting', async ({ page }) => {
  await signIn(page, await createAccount());
  await clickButton(page, 'New meeting');
  await page.getByLabel('Title').fill('Annual meeting');
  await page.route(
    '**/api/v1/meetings',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await clickButton(page, 'Save meeting');
  await expect(page.getByText('Can’t reach the server').first()).toBeVisible();
  await clickButton(page, 'Save meeting');
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: /Annual meeting/ })).toHaveCount(1);
});

test('a participant who is added and then removed loses the meeting', async ({
  page,
  secondPage,
}) => {
  const organizer = await createAccount();
  const participant = await createAccount({
    name: 'Sam Lind',
    email: createEmailAddress('sam'),
    plan: 'free',
  });
  await createMeeting(organizer);
  await signIn(page, organizer);
  await clickButton(page, /Board meeting/);
  await selectMeetingAction(page, 'Edit meeting');
  await page.getByRole('textbox', { name: 'Participants' }).fill(participant.email.toUpperCase());
  await clickButton(page, 'Save meeting');
  await expect(page.getByRole('button', { name: /2 people/ })).toBeVisible();
  await signIn(secondPage, participant);
  await clickButton(secondPage, /Board meeting/);
  await secondPage.getByRole('tab', { name: 'Notes' }).click();

  await selectMeetingAction(page, 'Edit meeting');
  await clickButton(page, `Edit ${participant.email}`);
  await clickButton(page, 'Remove');
  await clickButton(page, 'Save meeting');

  await expect(secondPage.getByText('This meeting isn’t available')).toBeVisible();
});

test('a cancelled meeting can be deleted', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account);
  await signIn(page, account);
  await clickButton(page, /Board meeting/);

  await selectMeetingAction(page, 'Cancel meeting');
  await expect(page.getByText('Cancel “Board meeting”?')).toBeVisible();
  await clickButton(page, 'Cancel meeting');
  await expect(page.getByText('Cancelled and read-only')).toBeVisible();
  await selectMeetingAction(page, 'Delete meeting');
  await clickButton(page, 'Delete');

  await expect(page.getByText('No meetings yet')).toBeVisible();
});
