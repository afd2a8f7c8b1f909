import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { Schemas } from '@/api/types';

import {
  createAccount,
  createEmailAddress,
  getSeededAccount,
  readBody,
  signIn,
} from '../support/accounts';
import { captureScreen, captureWithText, SCREENSHOT_DIRECTORY } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createMeeting, getMeetingOptions, openMeeting } from '../support/meetings';
import { buildCarriedMotion, deferItem, openMeetingNotes } from '../support/minutes';
import { addItemNotes } from '../support/notes';
import { goOffline } from '../support/offline';
import { getRelativeDate } from '../support/tasks';

const MINUTES_URL = '**/meetings/*/minutes';
const DISCUSSION =
  'The committee compared three quotes and asked whether the work could wait until the summer, when the hall is least used. Priya noted that the insurer expects an answer by March.';

async function createTrustMeeting() {
  const [organizer, sam] = await Promise.all([
    createAccount(),
    createAccount({ name: 'Sam Lind', plan: 'free' }),
  ]);
  const priya = { name: 'Priya Nair', email: createEmailAddress('priya') };
  const olena = { name: 'Олена Коваль', email: createEmailAddress('olena') };
  const meeting = await createMeeting(organizer, {
    title: 'January board meeting',
    location: 'Library, room 2',
    participants: [{ email: sam.email, name: 'Sam Lind' }, priya, olena],
    agendaItems: ['Treasurer’s report', 'Spring fair', 'Car park', 'Publicity'].map((title) => ({
      title,
    })),
  });
  const dueDate = getRelativeDate(4);
  await addItemNotes(organizer, meeting, 'Treasurer’s report', [
    { text: 'Reserves cover four months of running costs.' },
    {
      kind: 'decision',
      text: 'Budget freeze on new equipment until April.',
      motion: buildCarriedMotion('Priya Nair', 'Sam Lind'),
    },
    { kind: 'task', text: 'Send the revised budget', ownerEmail: priya.email, dueDate },
  ]);
  await addItemNotes(organizer, meeting, 'Spring fair', [
    { kind: 'decision', text: 'The fair will be on 24 April.' },
    { kind: 'task', text: 'Book the hall', ownerEmail: sam.email, dueDate },
  ]);
  await addItemNotes(organizer, meeting, 'Publicity', [
    { kind: 'task', text: 'Design the poster', ownerEmail: olena.email },
  ]);
  await deferItem(organizer, meeting, 'Car park');
  return { organizer, sam, priya, olena, meeting, options: getMeetingOptions(meeting) };
}

async function createFinishedMeeting() {
  const records = await createTrustMeeting();
  await records.organizer.api.POST('/meetings/{meetingId}/finish', records.options);
  return records;
}

/** The test inbox accepts every address, so the second recipient's status is replaced. */
function replaceDeliveryStatus(page: Page, status: Schemas['DeliveryStatus']) {
  return page.route('**/deliveries?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    Object.assign(json.items[1], { status, canCorrectAddress: status === 'failed' });
    await route.fulfill({ response, json });
  });
}

test('the seeded club’s minutes', async ({ page }) => {
  const ada = await getSeededAccount('ada');
  const query = { scope: 'past', dayStart: new Date().toISOString() } as const;
  const { items } = await readBody(ada.api.GET('/meetings', { params: { query } }));
  const meeting = items.find(({ status, isOrganizer }) => isOrganizer && status === 'minutesSent');
  if (!meeting) throw new Error('The seed has no meeting with status minutesSent.');
  await signIn(page, ada);
  await openMeeting(page, meeting, 'Past');
  await clickButton(page, 'Minutes');
  await captureWithText(page, 'Present:', 'minutes-seeded');
});

test('finishing and sending', async ({ page }) => {
  const { organizer, priya, meeting } = await createTrustMeeting();
  await signIn(page, organizer);
  await openMeeting(page, meeting);
  await clickButton(page, 'Finish');
  await captureWithText(page, '4 of 4 present', 'minutes-finish');
  await page.getByRole('radio', { name: 'Apologies' }).last().click();
  await clickButton(page, 'Add a guest');
  await page.getByLabel('Name', { exact: true }).fill('Lena Fischer');
  await captureScreen(page, 'minutes-guest');
  await clickButton(page, 'Add');
  await clickButton(page, 'Set a quorum');
  await page.getByLabel('Number of people').fill('3');
  await captureScreen(page, 'minutes-quorum');
  await clickButton(page, 'Save');
  await captureWithText(page, 'Quorum of 3 met', 'minutes-attendance');
  await clickButton(page, 'Finish meeting');
  await captureWithText(page, 'Send minutes to 4 people', 'minutes-preview');
  await page.getByText('Design the poster').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'minutes-tasks');
  await clickButton(page, 'Edit summary');
  await captureWithText(page, /^Until you change it/, 'minutes-summary');
  await clickButton(page, 'Save');
  await clickButton(page, 'Share or print');
  await captureWithText(page, 'Share as PDF', 'minutes-export');
  await clickButton(page, 'Close');
  await clickButton(page, 'Send minutes to 4 people');
  await captureWithText(page, 'Sent to 4 people', 'minutes-deliveries');
  await clickButton(page, 'Done');
  await captureWithText(page, 'Schedule follow-up', 'minutes-sent');
  await clickButton(page, 'Back');
  await captureWithText(page, 'Minutes sent', 'meeting-minutes-sent');

  const { html } = await waitForEmail(priya.email, /^Minutes/);
  await page.goto('about:blank');
  await page.setViewportSize({ width: 390, height: 1400 });
  await page.setContent(html);
  await captureScreen(page, 'email-minutes');
});

test('delivery problems and updated minutes', async ({ page }) => {
  const { organizer, meeting } = await createFinishedMeeting();
  await signIn(page, organizer);
  await openMeeting(page, meeting);
  await clickButton(page, 'Minutes');
  await replaceDeliveryStatus(page, 'pending');
  await clickButton(page, /^Send minutes/);
  await captureWithText(page, 'Sending: 3 of 4', 'minutes-deliveries-pending');
  await replaceDeliveryStatus(page, 'delayed');
  await captureWithText(page, '1 email is delayed', 'minutes-deliveries-delayed');
  await replaceDeliveryStatus(page, 'failed');
  await captureWithText(page, '1 email wasn’t sent', 'minutes-deliveries-failed');
  await clickButton(page, 'Correct address');
  await captureWithText(page, /^The new address/, 'minutes-correct-address');
  await addItemNotes(organizer, meeting, 'Spring fair', [{ text: DISCUSSION }]);
  await openMeeting(page, meeting);
  await clickButton(page, 'Minutes');
  await captureWithText(page, 'Send updated minutes', 'minutes-changed');
  await clickButton(page, 'More actions');
  await captureWithText(page, 'Version 1', 'minutes-menu');
  await clickButton(page, /Version 1/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, /^Sent /, 'minutes-version');
  await clickButton(page, 'Back');
  await goOffline(page);
  await captureWithText(page, 'Needs a connection', 'minutes-organizer-offline');
});

test('a participant’s states', async ({ page }) => {
  const { organizer, sam, meeting, options } = await createFinishedMeeting();
  await organizer.api.POST('/meetings/{meetingId}/minutes/send', { ...options, body: {} });
  await signIn(page, sam);
  await openMeeting(page, meeting);
  const heldRoutes: Route[] = [];
  await page.route(MINUTES_URL, (route) => void heldRoutes.push(route));
  await clickButton(page, 'Minutes');
  await captureScreen(page, 'minutes-loading');
  const error = { code: 'internal_error', message: '', fields: {} };
  const headers = { 'x-server-time': String(Date.now()) };
  await Promise.all(
    heldRoutes.map((route) => route.fulfill({ status: 500, headers, json: { error } })),
  );
  await captureWithText(page, 'This didn’t load', 'minutes-error');
  await page.unrouteAll();
  await openMeeting(page, meeting);
  await clickButton(page, 'Minutes');
  await captureWithText(page, /^Sent /, 'minutes-participant');
  await goOffline(page);
  await captureWithText(page, 'Offline', 'minutes-offline');
});

test('approval, and the approved minutes as a PDF', async ({ page }) => {
  const { organizer, olena, meeting, options } = await createFinishedMeeting();
  const discussion = Array.from({ length: 14 }, () => ({ text: DISCUSSION }));
  const tasks = Array.from({ length: 36 }, (_, index) => ({
    kind: 'task' as const,
    text: index % 4 ? `Staff stall ${index}` : DISCUSSION,
    ownerEmail: olena.email,
    dueDate: getRelativeDate(index + 10),
  }));
  const decision = { kind: 'decision', text: '预算冻结' } as const;
  await addItemNotes(organizer, meeting, 'Treasurer’s report', [...discussion, decision]);
  await addItemNotes(organizer, meeting, 'Spring fair', [...discussion, ...discussion, ...tasks]);
  const followUp = await createMeeting(organizer, {
    title: 'February board meeting',
    previousMeetingId: meeting.id,
    approvesMinutes: true,
  });
  await signIn(page, organizer);
  await openMeetingNotes(page, followUp);
  await captureWithText(page, /never sent/, 'minutes-approval-row');
  await clickButton(page, 'Share');
  await captureWithText(page, 'Share the previous minutes?', 'minutes-approval-share');
  await clickButton(page, 'Share minutes');
  await clickButton(page, 'Review and approve');
  await captureWithText(page, 'Correct notes', 'minutes-approval-preview');
  await clickButton(page, 'Mark approved');
  await captureWithText(page, 'Approve these minutes?', 'minutes-approval-confirm');
  await clickButton(page, 'Approve');
  await captureWithText(page, 'Send approved minutes', 'minutes-approved');

  const printout = await readBody(
    organizer.api.GET('/meetings/{meetingId}/minutes/printout', options),
  );
  await page.goto('about:blank');
  await page.setContent(printout.html);
  await page.pdf({ path: path.join(SCREENSHOT_DIRECTORY, 'minutes.pdf'), format: 'A4' });
});
