import { assignTaskByEmail } from './support/emailed-tasks';
import { expect, test } from './support/fixtures';
import { listEmails, waitForEmail } from './support/inbox';
import { getRelativeDate, openTask, openTasksTab } from './support/tasks';
import { executeSql, runFlaskCommand } from './support/test-environment';

test('acceptance check 8: an owner without an account marks a task done from the email', async ({
  page,
  secondPage,
}) => {
  const { creator, link } = await assignTaskByEmail();

  await page.goto(link);
  await page.getByRole('button', { name: 'Mark as done' }).click();

  await expect(page.getByRole('status')).toHaveText('Marked as done. Thank you!');
  await openTasksTab(secondPage, creator);
  await secondPage.getByRole('checkbox', { name: 'Done: 1' }).click();
  await openTask(secondPage, 'Book the hall');
  await expect(secondPage.getByRole('radio', { name: 'Done' })).toBeChecked();
  await expect(secondPage.getByText('Marked as done.')).toBeVisible();
  await expect(secondPage.getByText('via email')).toBeVisible();
});

test('acceptance check 9: a task due tomorrow gets one reminder from two runs', async () => {
  const { ownerEmail } = await assignTaskByEmail({
    dueDate: getRelativeDate(1),
    remindDaysBefore: 1,
  });

  await runFlaskCommand('send-reminders');
  await waitForEmail(ownerEmail, /^Reminder/);
  await runFlaskCommand('send-reminders');
  // This email takes the task email delay, in which a second reminder would have been delivered.
  await assignTaskByEmail();

  expect(await listEmails(ownerEmail, /^Reminder/)).toHaveLength(1);
});

test('an expired link has a new one emailed', async ({ page }) => {
  const { ownerEmail, link } = await assignTaskByEmail();
  await executeSql('UPDATE action_tokens SET expires_at = now() WHERE email = %s', ownerEmail);

  await page.goto(link);

  await expect(page.getByRole('heading')).toHaveText('Link expired, a new one has been sent');
  expect((await waitForEmail(ownerEmail, /^Your new link/)).text).toContain('Book the hall');
});

test.describe('at 320 px without JavaScript', () => {
  test.use({ javaScriptEnabled: false, viewport: { width: 320, height: 640 } });

  test('the creator is emailed the owner’s new date and comment', async ({ page }) => {
    const { creator, link } = await assignTaskByEmail({ dueDate: '2127-03-03' });
    await page.goto(link);

    await page.getByLabel('Need more time?').fill('2127-03-10');
    await page.getByRole('button', { name: 'Change date' }).click();
    await page.getByLabel('Comment').fill('The hall is closed that week.');
    await page.getByRole('button', { name: 'Send comment' }).click();

    await expect
      .poll(async () => (await listEmails(creator.email)).map(({ text }) => text).join())
      .toMatch(/due date to Monday, 10 March 2127[^]+The hall is closed that week/);
  });

  test('the owner stops the emails for a task and turns them back on', async ({ page }) => {
    await page.goto((await assignTaskByEmail()).link);

    await page.getByRole('link', { name: 'Stop emails' }).click();
    await page.getByRole('button', { name: 'Stop emails for this task' }).click();
    await expect(page.getByText('Emails off')).toBeVisible();
    await page.getByRole('button', { name: 'Turn emails back on' }).click();

    await expect(page.getByText('Emails on')).toHaveCount(2);
  });
});
