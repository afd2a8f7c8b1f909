import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createAccount, getSeededAccount, signIn } from '../support/accounts';
import { captureScreen, captureWithText } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { createMeeting, selectMeetingAction } from '../support/meetings';
import { addTaskNote } from '../support/notes';
import { goOffline, goOnline } from '../support/offline';

const LIST_URL = '**/api/v1/meetings?*';
const MEETING_URL = /\/api\/v1\/meetings\/[^/]+$/;
const PARTICIPANTS = [
  { email: 'sam.lind@test.example', name: 'Sam Lind' },
  { email: 'priya.nair@test.example', name: 'Priya Nair' },
  { email: 'tomas@test.example' },
];

test.describe.configure({ timeout: 180_000 });

async function closeSheet(page: Page) {
  await clickButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the Meetings tab', async ({ page }) => {
  await signIn(page, await getSeededAccount('ada'));
  await captureWithText(page, 'Scheduled', 'meetings-upcoming');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWithText(page, 'Minutes sent', 'meetings-past');
  await page.getByRole('radio', { name: /Drafts/ }).click();
  await captureWithText(page, 'No date yet', 'meetings-drafts');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await goOffline(page);
  await captureWithText(page, 'Offline', 'meetings-offline');
});

test('the Meetings tab while loading, failed and empty', async ({ page }) => {
  await page.route(LIST_URL, () => undefined);
  await signIn(page, await createAccount());
  await captureScreen(page, 'meetings-loading');
  await page.route(LIST_URL, (route) => route.abort());
  await page.reload();
  await captureWithText(page, 'This didn’t load', 'meetings-error');
  await page.unroute(LIST_URL);
  await page.reload();
  await captureWithText(page, 'No meetings yet', 'meetings-empty');
});

test('the meeting form', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account, { participants: PARTICIPANTS });
  await signIn(page, account, '/?calendar=denied');
  await clickButton(page, 'New meeting');
  await captureWithText(page, 'Sam Lind', 'meeting-form');
  await clickButton(page, /Duration/);
  await captureWithText(page, 'Duration in minutes', 'meeting-form-duration');
  await closeSheet(page);
  await page.getByLabel('Title').fill('February board meeting');
  await page
    .getByRole('textbox', { name: 'Participants' })
    .fill('sam.lind@test.example, priya.nair@test.example, june@');
  await page.getByText('isn’t a complete email address').scrollIntoViewIfNeeded();
  await captureScreen(page, 'meeting-form-invalid');
  await clickButton(page, 'Edit june@');
  await captureWithText(page, 'Edit participant', 'meeting-form-participant');
  await clickButton(page, 'Remove');
  await clickButton(page, 'Import from calendar');
  await captureWithText(page, 'Open Settings', 'meeting-form-calendar-denied');
  await clickButton(page, 'Open Settings');
  await clickButton(page, 'Import from calendar');
  await captureWithText(page, 'Finance review', 'meeting-form-calendar');
  await clickButton(page, /Finance review/);
  await page.getByRole('button', { name: 'Set a quorum' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'meeting-form-imported');
  await page.getByRole('radio', { name: 'Follow-up' }).click();
  await captureWithText(page, 'Follow up which meeting?', 'meeting-form-previous');
});

test('the meeting form while saving and offline', async ({ page }) => {
  await signIn(page, await createAccount());
  await clickButton(page, 'New meeting');
  await page.getByLabel('Title').fill('February board meeting');
  await goOffline(page);
  await captureWithText(page, 'Needs a connection', 'meeting-form-offline');
  await goOnline(page);
  await page.route('**/api/v1/meetings', () => undefined);
  await clickButton(page, 'Save meeting');
  await captureScreen(page, 'meeting-form-saving');
});

test('a meeting while loading and failed', async ({ page }) => {
  const account = await createAccount();
  await createMeeting(account);
  await page.route(MEETING_URL, () => undefined);
  await signIn(page, account);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureWithText(page, 'No past meetings', 'meetings-past-empty');
  await page.getByRole('radio', { name: 'Upcoming' }).click();
  await clickButton(page, /Board meeting/);
  await captureScreen(page, 'meeting-loading');
  await page.route(MEETING_URL, (route) => route.abort());
  await page.reload();
  await clickButton(page, /Board meeting/);
  await captureWithText(page, 'This didn’t load', 'meeting-error');
});

test('a meeting and its follow-up', async ({ page }) => {
  const account = await createAccount();
  const previous = await createMeeting(account, {
    location: 'Library, room 2',
    videoLink: 'https://meet.example.com/riverside',
    participants: PARTICIPANTS,
    agendaItems: [
      { title: 'Treasurer’s report', minutes: 20 },
      { title: 'Spring fair', minutes: 15 },
    ],
    description: 'Please read the December accounts first: riverside.example/accounts',
  });
  await addTaskNote(account, previous, 'Get three roof quotes');
  await account.api.PUT('/meetings/{meetingId}/notes/{noteId}', {
    params: { path: { meetingId: previous.id, noteId: randomUUID() } },
    body: {
      kind: 'decision',
      text: 'Budget freeze on new equipment until April.',
      agendaItemId: previous.agendaItems[0]?.id,
      updatedAt: new Date().toISOString(),
    },
  });
  await signIn(page, account);
  await clickButton(page, /Board meeting/);
  await captureWithText(page, 'Join call', 'meeting');
  await clickButton(page, 'Details');
  await captureWithText(page, 'Copy details', 'meeting-details');
  await closeSheet(page);
  await clickButton(page, /4 people/);
  await captureWithText(page, 'Take attendance', 'meeting-people');
  await closeSheet(page);
  await clickButton(page, 'More actions');
  await captureWithText(page, 'Schedule follow-up', 'meeting-menu');
  await clickButton(page, /Schedule follow-up/);
  await captureWithText(page, 'carries over', 'meeting-form-follow-up');
  await clickButton(page, 'Save meeting');
  await expect(page.getByRole('button', { name: 'Previous meeting' })).toBeVisible();
  await addTaskNote(account, previous, 'Book the hall');
  await page.getByRole('tab', { name: /Notes/ }).click();
  await page.waitForResponse(/api\/v1\/meetings\//);
  await page.getByRole('tab', { name: /Agenda/ }).click();
  await captureWithText(page, '1 more task is open', 'meeting-follow-up');
  await clickButton(page, 'Previous meeting');
  await captureWithText(page, 'Budget freeze', 'meeting-previous-decisions');
});

test('a meeting with long text that is cancelled and deleted', async ({ page }) => {
  const account = await createAccount();
  const meeting = await createMeeting(account, {
    title:
      'Extraordinary general meeting on the lease of the riverside pavilion and the adjoining playing fields',
    location: 'St Bartholomew’s community hall, upstairs committee room, entrance on Wharf Lane',
    participants: Array.from({ length: 199 }, (_, index) => ({
      email: `member.${index}@riverside-community-trust.example`,
    })),
  });
  await signIn(page, account);
  await captureWithText(page, 'Take notes', 'meetings-long-text');
  await clickButton(page, /Extraordinary/);
  await selectMeetingAction(page, 'Cancel meeting');
  await captureWithText(page, 'Keep meeting', 'meeting-cancel-dialog');
  await clickButton(page, 'Cancel meeting');
  await captureWithText(page, 'Cancelled and read-only', 'meeting-cancelled');
  await page.getByRole('tab', { name: /Files/ }).click();
  await captureWithText(page, 'No files yet', 'files-read-only');
  await page.getByRole('tab', { name: /Notes/ }).click();
  await captureWithText(page, 'No notes were taken', 'notes-read-only-empty');
  await account.api.DELETE('/meetings/{meetingId}', {
    params: { path: { meetingId: meeting.id } },
  });
  await captureWithText(page, 'This meeting isn’t available', 'meeting-unavailable');
});
