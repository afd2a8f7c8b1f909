import { readFile } from 'node:fs/promises';

import { createAccount, createEmailAddress, readBody, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createMeeting } from './support/meetings';
import { goOffline, goOnline } from './support/offline';
import { createTask, openTask, openTasksTab, selectFilter } from './support/tasks';

test('acceptance check 5: the task of a task note is listed under its owner', async ({ page }) => {
  const account = await createAccount();
  await createTask(account, { title: 'Order badges' });
  await account.api.POST('/meetings', {
    body: { title: 'Board meeting', durationMin: 60, startsAt: new Date().toISOString() },
  });
  await signIn(page, account);
  await page
    .getByRole('button', { name: /Board meeting/ })
    .first()
    .click();
  await page.getByRole('tab', { name: /^Notes/ }).click();
  await page.getByRole('radio', { name: 'Task', exact: true }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Book the hall');
  await page.getByRole('button', { name: 'Someone else' }).click();
  await page.getByLabel('Name or email address').fill('x@test.example');
  await page.getByRole('dialog').getByRole('radio', { name: 'x@test.example' }).click();
  await page.getByRole('button', { name: 'Add note' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('tab', { name: /^Tasks/ }).click();
  await selectFilter(page, 'Person', 'x@test.example');

  await expect(page.getByRole('checkbox', { name: 'Book the hall' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Order badges' })).toBeHidden();
});

test('a task that is created, edited and commented on offline syncs', async ({ page }) => {
  const account = await createAccount({ plan: 'free' });
  await openTasksTab(page, account);
  await page.getByRole('heading', { name: 'No tasks' }).waitFor();
  await goOffline(page);
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByLabel('Title').fill('Book the hall');
  await page.getByRole('button', { name: 'Save task' }).click();
  await openTask(page, 'Book the hall');
  await page.getByRole('radio', { name: 'In progress' }).click();
  await page.getByLabel('Write a comment').fill('Asked today');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await expect(page.getByLabel('Write a comment')).toBeEmpty();
  await page.reload();

  await goOnline(page);

  const query = { today: '2027-01-01' };
  await expect
    .poll(async () => (await readBody(account.api.GET('/tasks', { params: { query } }))).items)
    .toMatchObject([{ title: 'Book the hall', status: 'inProgress', commentCount: 1 }]);
});

test('edits to different fields on two devices are both kept', async ({ page, secondPage }) => {
  const account = await createAccount();
  const taskOptions = await createTask(account, {});
  for (const device of [page, secondPage]) {
    await openTasksTab(device, account);
    await openTask(device, 'Book the hall');
  }
  await goOffline(page);
  await page.getByRole('switch', { name: 'Email reminders' }).click();
  await secondPage.getByRole('radio', { name: 'In progress' }).click();

  await goOnline(page);

  await expect
    .poll(() => readBody(account.api.GET('/tasks/{taskId}', taskOptions)))
    .toMatchObject({ status: 'inProgress', remindersEnabled: false });
});

test('Undo restores the status of a completed task', async ({ page }) => {
  const account = await createAccount();
  const taskOptions = await createTask(account, { status: 'inProgress' });
  const getStatus = async () =>
    (await readBody(account.api.GET('/tasks/{taskId}', taskOptions))).status;
  await openTasksTab(page, account);
  await page.getByRole('checkbox', { name: 'Book the hall' }).click();
  await expect.poll(getStatus).toBe('done');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect.poll(getStatus).toBe('inProgress');
});

test('scrolling loads the tasks beyond the first page', async ({ page }) => {
  const account = await createAccount();
  await Promise.all(
    Array.from({ length: 55 }, () => createTask(account, { dueDate: '2127-03-10' })),
  );
  await createTask(account, { title: 'Undated task' });
  await openTasksTab(page, account);
  await page.mouse.move(200, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Undated task')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the export contains the filtered tasks', async ({ page }) => {
  const account = await createAccount();
  await createTask(account, { title: '=Réunion' });
  await createTask(account, { title: 'Order badges', ownerEmail: createEmailAddress() });
  await openTasksTab(page, account);
  await selectFilter(page, 'Person', account.email);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: /Export/ }).click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFF"Task",.+\r\n"'=Réunion","Open",.+\r\n$/);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a task due on 10 March is not overdue at 2027-03-11T03:00Z', async ({ page }) => {
    const account = await createAccount();
    await createTask(account, { dueDate: '2027-03-10' });
    await page.clock.install({ time: '2027-03-11T03:00:00Z' });

    await openTasksTab(page, account);

    await expect(page.getByRole('button', { name: /Book the hall\s*Today/ })).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Overdue: 0' })).toBeVisible();
  });
});

test('the owner picker of a saved task scrolls to its last option', async ({ page }) => {
  const account = await createAccount();
  const participants = Array.from({ length: 80 }, (_, index) => ({
    email: `member${index + 10}@test.example`,
    name: `Member ${index + 10}`,
  }));
  await createMeeting(account, { participants });
  await createTask(account, { title: 'Book the hall' });
  await openTasksTab(page, account);
  await openTask(page, 'Book the hall');
  await clickButton(page, /^Owner/);
  await page.getByRole('radio', { name: /Member 12/ }).hover();
  const lastOption = page.getByRole('radio', { name: /Member 89/ });

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(lastOption).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await lastOption.click();

  await expect(page.getByRole('button', { name: /^Owner.*Member 89/ })).toBeVisible();
});

test('Back can be tapped while the connection toast is shown', async ({ page }) => {
  const account = await createAccount();
  await createTask(account, { title: 'Book the hall' });
  await openTasksTab(page, account);
  await openTask(page, 'Book the hall');
  await page.route(/\/api\/v1\//, (route) => route.abort());
  await page.getByRole('radio', { name: 'In progress' }).click();
  const toast = page.getByRole('alert').filter({ hasText: 'Check your connection.' });
  // The trial click waits until the toast has finished sliding in.
  await toast.click({ trial: true });

  // Without force, the click would wait until nothing covers the button.
  await page.getByRole('button', { name: 'Back' }).click({ force: true });

  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
});
