import type { Page } from '@playwright/test';

import {
  createAccount,
  createEmailAddress,
  getSeededAccount,
  signIn,
  type Account,
} from '../support/accounts';
import { captureEmail, captureScreen } from '../support/capture-screen';
import { clickButton, fillFields, openSettings } from '../support/controls';
import { test } from '../support/fixtures';
import { holdRequests } from '../support/held-requests';
import { goOffline } from '../support/offline';
import {
  addTeammate,
  createMeetingWithTask,
  getOrganizationOptions,
  inviteAddress,
} from '../support/team';

async function openSetting(page: Page, account: Account, name: RegExp) {
  await signIn(page, account);
  await openSettings(page);
  await clickButton(page, name);
}

async function createTeam() {
  const admin = await createAccount();
  const member = await createAccount({ name: 'Maria-Magdalena Featherstonehaugh', plan: 'free' });
  await admin.api.PATCH('/organizations/{organizationId}', {
    ...getOrganizationOptions(admin),
    body: { name: 'Hillside Parents and Teachers Association' },
  });
  await addTeammate(admin, member);
  return { admin, member };
}

test('team of an admin', async ({ page }) => {
  const { admin } = await createTeam();
  await inviteAddress(admin, createEmailAddress('june'));
  await openSetting(page, admin, /^Team/);
  await captureScreen(page, 'team');
  await clickButton(page, /Actions for Maria/);
  await captureScreen(page, 'team-member-menu');
  await clickButton(page, 'Close');
  await clickButton(page, 'Leave team');
  await captureScreen(page, 'team-successor');
  await clickButton(page, 'Close');
  await clickButton(page, 'Invite a teammate');
  await captureScreen(page, 'team-invite');
});

test('team of a member, offline, and switching', async ({ page }) => {
  const { member } = await createTeam();
  await openSetting(page, member, /Switch organization/);
  await captureScreen(page, 'team-switch');
  await clickButton(page, 'Close');
  await clickButton(page, /^Team/);
  await goOffline(page);
  await captureScreen(page, 'team-member-offline');
});

test('invitation', async ({ page }) => {
  const { admin } = await createTeam();
  const invitee = await createAccount({ name: 'June Park', plan: 'free' });
  await inviteAddress(admin, invitee.email);
  await signIn(page, invitee);
  await page.getByRole('button', { name: 'Accept' }).waitFor();
  await captureScreen(page, 'team-invitation');
  await captureEmail(page, invitee.email, /invited you/, 'email-invitation');
});

test('projects', async ({ page }) => {
  await openSetting(page, await getSeededAccount('ada'), /^Projects/);
  await clickButton(page, 'Rename Hall repairs');
  await fillFields(page, { 'Add a project': 'board' });
  await clickButton(page, 'Add');
  await page.getByText('That name is already in use.').waitFor();
  await captureScreen(page, 'categories');
  await clickButton(page, 'Delete Board');
  await page.getByText(/This name is used by/).waitFor();
  await captureScreen(page, 'categories-delete');
});

test('projects of a member, offline', async ({ page }) => {
  await openSetting(page, await getSeededAccount('sam'), /^Projects/);
  await page.getByText(/Only admins can rename/).waitFor();
  await goOffline(page);
  await captureScreen(page, 'categories-member-offline');
});

test('no departments, and time zones', async ({ page }) => {
  await openSetting(page, await createAccount(), /^Departments/);
  await captureScreen(page, 'categories-empty');
  await clickButton(page, 'Back');
  await clickButton(page, /^Time zone/);
  await page.getByRole('radio', { name: /London/ }).waitFor();
  await captureScreen(page, 'time-zone');
  await page.getByRole('searchbox').fill('Atlantis');
  await captureScreen(page, 'time-zone-no-results');
});

test('category picker', async ({ page }) => {
  await signIn(page, await getSeededAccount('ada'));
  await page.getByRole('tab', { name: /Tasks/ }).click();
  await clickButton(page, 'Add task');
  await clickButton(page, /^Project/);
  await page.getByPlaceholder('Find or add a project').fill('ai');
  await captureScreen(page, 'categories-picker');
});

test('hand-over', async ({ page }) => {
  const { admin, member } = await createTeam();
  const meeting = { title: 'Board meeting', taskTitle: 'Book the hall', emails: [member.email] };
  await createMeetingWithTask(admin, meeting);
  await signIn(page, admin);
  await clickButton(page, /Board meeting/);
  await clickButton(page, 'More actions');
  await clickButton(page, /Hand over/);
  await page.getByRole('radio', { name: /Maria/ }).waitFor();
  await captureScreen(page, 'hand-over');
  await page.getByRole('radio', { name: /Maria/ }).click();
  await page.getByText(/will run/).waitFor();
  await captureScreen(page, 'hand-over-confirm');
  await clickButton(page, 'Hand over');
  await captureEmail(page, member.email, /now the organizer/, 'email-hand-over');
});

test('account deletion', async ({ page }) => {
  await openSetting(page, await getSeededAccount('ada'), /Delete account/);
  await page.getByText('What is deleted').waitFor();
  await captureScreen(page, 'delete-account');
  await clickButton(page, /Choose/);
  await page.getByRole('radio', { name: /Sam/ }).click();
  await fillFields(page, { 'Your password': 'not the password' });
  await captureScreen(page, 'delete-account-end');
  await clickButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
});

for (const [name, label, url] of [
  ['team', /^Team/, '**/api/v1/organizations/*'],
  ['categories', /^Projects/, '**/categories'],
  ['time-zone', /^Time zone/, '**/time-zones?*'],
  ['delete-account', /Delete account/, '**/me/deletion'],
] as const) {
  test(`${name} while loading and after a failure`, async ({ page }) => {
    await page.route(url, (route) => route.abort());
    const releaseRequests = await holdRequests(page, url);
    await openSetting(page, await createAccount(), label);
    await captureScreen(page, `${name}-loading`);
    await releaseRequests();
    await page.getByRole('button', { name: 'Retry' }).waitFor();
    await captureScreen(page, `${name}-error`);
  });
}
