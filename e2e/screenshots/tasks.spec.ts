import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, getSeededAccount, readBody, signIn } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { goOffline } from '../support/offline';
import {
  createTask,
  getRelativeDate,
  openTask,
  openTasksTab,
  selectFilter,
} from '../support/tasks';

const TASK_LIST_URL = /\/api\/v1\/tasks\?/;
const TASK_URL = /\/api\/v1\/tasks\/[\da-f-]{36}$/;

function failRequests(page: Page, url: RegExp) {
  return page.route(url, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'X-Server-Time': String(Date.now()) },
      json: { error: { code: 'internal_error', message: 'Failed', fields: {} } },
    }),
  );
}

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

test('the Tasks tab and its filters', async ({ page }) => {
  await openTasksTab(page, await getSeededAccount('ada'));
  await page.getByRole('heading', { name: 'Overdue' }).waitFor();
  await captureScreen(page, 'tasks-list');
  await captureSheet(page, /^Person$/, 'tasks-person-filter');
  await captureSheet(page, 'More actions', 'tasks-menu');
  await page.getByRole('checkbox', { name: /^Done:/ }).click();
  await page.getByRole('heading', { name: 'Done' }).waitFor();
  await captureScreen(page, 'tasks-done');
  await page.getByRole('checkbox', { name: /^Open:/ }).click();
  await selectFilter(page, 'Person', 'Sam Lind');
  await selectFilter(page, 'Project', 'Board');
  await captureScreen(page, 'tasks-filtered');
});

test('a seeded task with comments', async ({ page }) => {
  await openTasksTab(page, await getSeededAccount('ada'));
  await page
    .getByRole('button', { name: /\d\scomments/ })
    .first()
    .click();
  await page.getByText('via email').first().waitFor();
  await captureScreen(page, 'task-detail');
  await captureSheet(page, /^Owner/, 'task-owner-picker');
  await captureSheet(page, /^Due/, 'task-due-date');
  await captureSheet(page, 'Edit title and description', 'task-text');
  await page.getByRole('button', { name: /^From/ }).click();
  await page.getByLabel('Add a task').fill('Order the trophies');
  await captureScreen(page, 'meeting-tasks');
});

test('the empty states and the new task form', async ({ page }) => {
  await openTasksTab(page, await createAccount({ plan: 'free' }));
  await page.getByRole('heading', { name: 'No tasks' }).waitFor();
  await captureScreen(page, 'tasks-empty');
  await page.getByRole('button', { name: 'Add task' }).click();
  await page.getByRole('button', { name: 'Save task' }).click();
  await captureScreen(page, 'new-task-invalid');
  await page.getByLabel('Title').fill('Book the hall');
  await captureScreen(page, 'new-task');
  await page.getByRole('button', { name: 'Save task' }).click();
  await page.getByRole('checkbox', { name: 'Book the hall' }).click();
  await captureScreen(page, 'tasks-just-done');
  await selectFilter(page, 'Status', 'Cancelled');
  await page.getByRole('heading', { name: 'No matching tasks' }).waitFor();
  await captureScreen(page, 'tasks-no-matches');
});

test('the loading and error states of the list', async ({ page }) => {
  const releaseRequests = await holdRequests(page, TASK_LIST_URL);
  await openTasksTab(page, await getSeededAccount('ada'));
  await page.getByRole('checkbox', { name: 'Done' }).waitFor();
  await captureScreen(page, 'tasks-loading');
  await releaseRequests();
  await failRequests(page, TASK_LIST_URL);
  await page.getByRole('checkbox', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'tasks-error');
});

test('the loading and error states of a task', async ({ page }) => {
  const account = await createAccount();
  // The app has cached no list with a done task, so it has nothing to show before the response.
  await createTask(account, { status: 'done' });
  await failRequests(page, TASK_URL);
  const releaseRequests = await holdRequests(page, TASK_URL);
  await signIn(page, account);
  await clickButton(page, /^Search/);
  await page.getByRole('searchbox').fill('hall');
  await clickButton(page, /Book the hall/);
  await page.getByRole('heading', { name: 'Task', exact: true }).waitFor();
  await captureScreen(page, 'task-loading');
  await releaseRequests();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'task-error');
});

test('long text, offline changes and deletion', async ({ page }) => {
  const account = await createAccount();
  const title =
    'Ask the district council whether the temporary event notice also covers the marquee and the bar';
  await createTask(account, {
    title,
    description: 'The form is at https://example.com/licensing/temporary-event-notice.',
    ownerEmail: 'margarethe.oyelaran-fitzwilliam@licensing.test.example',
    dueDate: getRelativeDate(-12),
  });
  await openTasksTab(page, account);
  await openTask(page, title);
  await goOffline(page);
  await page.getByRole('radio', { name: 'In progress' }).click();
  await page.getByLabel('Write a comment').fill('Left a message');
  await page.getByRole('button', { name: 'Send comment' }).click();
  await captureScreen(page, 'task-offline-comment');
  await page.getByRole('heading', { name: title }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-long-text');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Delete task' }).click();
  await page.getByText('Delete this task?').waitFor();
  await captureScreen(page, 'task-delete');
  await clickButton(page, 'Cancel');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: /^Overdue:/ }).click();
  await captureScreen(page, 'tasks-offline');
});

test('a read-only task that is then deleted', async ({ page }) => {
  const [organizer, participant] = await Promise.all([
    createAccount(),
    createAccount({ name: 'Sam Lind' }),
  ]);
  const { id: meetingId } = await readBody(
    organizer.api.POST('/meetings', {
      body: {
        title: 'Board meeting',
        durationMin: 60,
        participants: [{ email: participant.email }],
      },
    }),
  );
  const taskId = randomUUID();
  await organizer.api.PUT('/meetings/{meetingId}/notes/{noteId}', {
    params: { path: { meetingId, noteId: randomUUID() } },
    body: { kind: 'task', text: 'Book the hall', taskId, updatedAt: new Date().toISOString() },
  });
  await openTasksTab(page, participant);
  await openTask(page, 'Book the hall');
  await captureScreen(page, 'task-read-only');
  await page.getByRole('button', { name: /^From/ }).click();
  await organizer.api.DELETE('/tasks/{taskId}', { params: { path: { taskId } } });
  await expect(page.getByText('No tasks yet')).toBeVisible({ timeout: 20_000 });
  await captureScreen(page, 'meeting-tasks-empty');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('This task is no longer available').waitFor();
  await captureScreen(page, 'task-deleted');
});
