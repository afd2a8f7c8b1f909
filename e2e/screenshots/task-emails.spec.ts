import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { runPythonModule } from '@dev/scripts/server';

import { createAccount, createEmailAddress } from '../support/accounts';
import { captureEmail, captureScreen } from '../support/capture-screen';
import { assignTaskByEmail } from '../support/emailed-tasks';
import { expect, test } from '../support/fixtures';
import { createTask, getRelativeDate } from '../support/tasks';
import { getTestEnvironment, runFlaskCommand } from '../support/test-environment';

const DESCRIPTION = 'Ask for the big room, from 10:00 to 16:00.\nPrices: https://example.com/hall';

async function submitForm(page: Page, buttonName: string, name: string) {
  const pageLoad = page.waitForEvent('load');
  await page.getByRole('button', { name: buttonName }).click();
  await pageLoad;
  await captureScreen(page, `action-${name}`);
}

async function capturePage(page: Page, url: string, name: string) {
  await page.goto(url);
  await captureScreen(page, `action-${name}`);
}

test('a task from assignment to done', async ({ page }) => {
  const { creator, ownerEmail, taskOptions, link } = await assignTaskByEmail({
    dueDate: getRelativeDate(4),
    description: DESCRIPTION,
  });
  await captureEmail(page, ownerEmail, /^New task/, 'email-task-assignment');
  await capturePage(page, link, 'open');
  await creator.api.PUT('/tasks/{taskId}/comments/{commentId}', {
    params: { path: { ...taskOptions.params.path, commentId: randomUUID() } },
    body: { body: 'Could we have it before the bank call?', updatedAt: new Date().toISOString() },
  });
  await submitForm(page, 'I’m working on it', 'in-progress');
  await page.getByLabel('Comment').fill('Yes, I am calling them today. '.repeat(70));
  await submitForm(page, 'Send comment', 'comment-error');
  await page.getByLabel('Comment').fill('Yes, I am calling them today.');
  await submitForm(page, 'Send comment', 'comment-saved');
  await submitForm(page, 'Mark as done', 'done');
  await captureEmail(page, ownerEmail, /^Task update/, 'email-task-comment');
  await captureEmail(page, creator.email, /^Task update/, 'email-task-change');
});

test('a reminder of several tasks', async ({ page }) => {
  const creator = await createAccount();
  const ownerEmail = createEmailAddress('june');
  await Promise.all([
    createTask(creator, {
      ownerEmail,
      title: 'Get three roof quotes',
      dueDate: getRelativeDate(-3),
    }),
    createTask(creator, { ownerEmail, dueDate: getRelativeDate(1), description: DESCRIPTION }),
  ]);
  await captureEmail(page, ownerEmail, /2 new tasks/, 'email-task-assignments');
  await runFlaskCommand('send-reminders');
  await captureEmail(page, ownerEmail, /^Reminder/, 'email-task-reminder');
});

test('email settings and links that no longer work', async ({ page }) => {
  const { creator, ownerEmail, taskOptions, link } = await assignTaskByEmail();
  const updateTask = (values: { status?: 'cancelled'; ownerEmail?: string }) =>
    creator.api.PATCH('/tasks/{taskId}', {
      ...taskOptions,
      body: { ...values, updatedAt: new Date().toISOString() },
    });
  await capturePage(page, `${link}/emails`, 'emails');
  await submitForm(page, 'Stop all task emails', 'emails-stopped');
  await capturePage(page, link.slice(0, -5), 'invalid');
  await updateTask({ status: 'cancelled' });
  await capturePage(page, link, 'cancelled');
  await runPythonModule(['dev.expire_links', ownerEmail], getTestEnvironment().serverEnvironment);
  await page.getByLabel('Comment').fill('The hall is booked.');
  await submitForm(page, 'Send comment', 'expired');
  await captureEmail(page, ownerEmail, /^Your new link/, 'email-task-new-link');
  await updateTask({ ownerEmail: creator.email });
  await capturePage(page, link, 'reassigned');
  await creator.api.DELETE('/tasks/{taskId}', taskOptions);
  await capturePage(page, link, 'deleted');
});

test('a request that the server cannot process', async ({ page }) => {
  const { link } = await assignTaskByEmail();
  await page.goto(link);
  // An unknown action gets the same page as a database outage.
  await page.locator('#comment [name=action]').evaluate((input) => input.remove());
  await page.getByLabel('Comment').fill('The hall is booked.');
  await submitForm(page, 'Send comment', 'unavailable');
});

test('an overdue task with a long title at 320 px', async ({ page }) => {
  const { ownerEmail, link } = await assignTaskByEmail({
    title: `Compare <b>roof</b> quotes in ${'Dachsanierung'.repeat(4)}.pdf`,
    dueDate: getRelativeDate(-3),
  });
  await page.setViewportSize({ width: 320, height: 844 });
  await captureEmail(page, ownerEmail, /^New task/, 'email-task-narrow');
  await capturePage(page, link, 'narrow');
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});
