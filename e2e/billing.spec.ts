import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import { createAccount, readBody, signIn } from './support/accounts';
import { clickButton, fillFields } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchMeeting } from './support/meetings';
import { addNote, createRunningMeeting, signInAndOpenNotes } from './support/notes';
import { executeSql, runFlaskCommand } from './support/test-environment';

async function openUpgrade(page: Page) {
  const account = await createAccount({ plan: 'free' });
  await signIn(page, account);
  await clickButton(page, 'New meeting');
  return account;
}

function expireTrial(email: string) {
  return executeSql('UPDATE users SET trial_ends_at = now() WHERE email = %s', email);
}

test('acceptance check 1: a free user is blocked from creating meetings', async ({ page }) => {
  const { api } = await openUpgrade(page);

  await expect(page.getByRole('heading', { name: 'Run your own meetings with Pro' })).toBeVisible();
  await clickButton(page, 'Close');
  await expect(page.getByText('No meetings yet')).toBeVisible();
  expect((await readBody(api.GET('/me'))).plan).toBe('free');
});

test('acceptance check 2: the trial unlocks meeting creation', async ({ page }) => {
  const { api } = await openUpgrade(page);

  await clickButton(page, 'Start 30-day free trial');
  await fillFields(page, { Title: 'January board meeting' });
  await clickButton(page, 'Save meeting');

  await expect(page.getByRole('tab', { name: /Agenda/ })).toBeVisible();
  const { plan, trialEndsAt } = await readBody(api.GET('/me'));
  expect(plan).toBe('trial');
  expect((Date.parse(trialEndsAt ?? '') - Date.now()) / millisecondsInDay).toBeCloseTo(30, 1);
});

test('a purchase grants Pro and continues to the meeting form', async ({ page }) => {
  const { api } = await openUpgrade(page);

  await clickButton(page, 'Buy Pro');

  await expect(page.getByRole('button', { name: 'Save meeting' })).toBeVisible();
  expect((await readBody(api.GET('/me'))).plan).toBe('pro');
});

test('Pro from the operator reaches an app that is already open', async ({ page }) => {
  const { email } = await openUpgrade(page);
  await clickButton(page, 'Close');

  await runFlaskCommand('grant-pro', email);
  await clickButton(page, 'New meeting');
  await clickButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Save meeting' })).toBeVisible();
});

test('an expired trial blocks new meetings', async ({ page }) => {
  const account = await createAccount();
  await expireTrial(account.email);
  await signIn(page, account);

  await clickButton(page, 'New meeting');

  await expect(page.getByRole('heading', { name: 'Your free trial has ended' })).toBeVisible();
});

test('an existing meeting takes notes after the trial has expired', async ({ page }) => {
  const account = await createAccount();
  const meeting = await createRunningMeeting(account);
  await expireTrial(account.email);
  await signInAndOpenNotes(page, account);

  await addNote(page, 'Budget freeze');

  await expect
    .poll(() => fetchMeeting(account, meeting))
    .toMatchObject({ notes: [{ text: 'Budget freeze' }] });
});
