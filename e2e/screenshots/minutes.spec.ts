import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { components } from '@/api/schema';

import {
  createAccount,
  createEmailAddress,
  getSeededAccount,
  readBody,
  signIn,
} from '../support/accounts';
import { captureScreen, SCREENSHOT_DIRECTORY } from '../support/capture-screen';
import { getRelativeDate } from '../support/emailed-tasks';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createMeeting, pressButton } from '../support/meeting-steps';
import {
  addNotes,
  buildCarriedMotion,
  deferItem,
  getMeetingOptions,
  openMeeting,
  openMeetingNotes,
} from '../support/minutes';
import { goOffline } from '../support/offline';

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
    participants: [{ email: sam.email }, priya, olena],
    agendaItems: ['Treasurer’s report', 'Spring fair', 'Car park'].map((title) => ({ title })),
  });
  const dueDate = getRelativeDate(4);
  await addNotes(organizer, meeting, 'Treasurer’s report', [
    { text: 'Reserves cover four months of running costs.' },
    {
      kind: 'decision',
      text: 'Budget freeze on new equipment until April.',
      motion: buildCarriedMotion('Priya Nair', 'Sam Lind'),
    },
    { kind: 'task', text: 'Send the revised budget', ownerEmail: priya.email, dueDate },
  ]);
  await addNotes(organizer, meeting, 'Spring fair', [
    { kind: 'decision', text: 'The fair will be on 24 April.' },
    { kind: 'task', text: 'Book the hall', ownerEmail: sam.email, dueDate },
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

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, `minutes-${name}`);
}

/** The test inbox accepts every address, so the second recipient's status is replaced. */
function replaceDeliveryStatus(page: Page, status: components['schemas']['DeliveryStatus']) {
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
  await pressButton(page, 'Minutes');
  await captureWithText(page, 'Present:', 'seeded');
});

test('finishing and sending', async ({ page }) => {
  const { organizer, priya, meeting } = await createTrustMeeting();
  await signIn(page, organizer);
  await openMeeting(page, meeting);
  await pressButton(page, 'Finish');
  await captureWithText(page, '4 of 4 present', 'finish');
  await page.getByRole('radio', { name: 'Apologies' }).last().click();
  await pressButton(page, 'Add a guest');
  await page.getByLabel('Name', { exact: true }).fill('Lena Fischer');
  await captureScreen(page, 'minutes-guest');
  await pressButton(page, 'Add');
  await pressButton(page, 'Set a quorum');
  await page.getByLabel('Number of people').fill('3');
  await captureScreen(page, 'minutes-quorum');
  await pressButton(page, 'Save');
  await captureWithText(page, 'Quorum of 3 met', 'attendance');
  await pressButton(page, 'Finish meeting');
  await captureWithText(page, 'Send minutes to 4 people', 'preview');
  await page.getByText('Design the poster').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'minutes-tasks');
  await pressButton(page, 'Edit summary');
  await captureWithText(page, /^Until you change it/, 'summary');
  await pressButton(page, 'Save');
  await pressButton(page, 'Share or print');
  await captureWithText(page, 'Share as PDF', 'export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Send minutes to 4 people');
  await captureWithText(page, 'Sent to 4 people', 'deliveries');
  await pressButton(page, 'Done');
  await captureWithText(page, 'Schedule follow-up', 'sent');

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
  await pressButton(page, 'Minutes');
  await replaceDeliveryStatus(page, 'pending');
  await pressButton(page, /^Send minutes/);
  await captureWithText(page, 'Sending: 3 of 4', 'deliveries-pending');
  await replaceDeliveryStatus(page, 'delayed');
  await captureWithText(page, '1 email is delayed', 'deliveries-delayed');
  await replaceDeliveryStatus(page, 'failed');
  await captureWithText(page, '1 email wasn’t sent', 'deliveries-failed');
  await pressButton(page, 'Correct address');
  await captureWithText(page, /^The new address/, 'correct-address');
  await addNotes(organizer, meeting, 'Spring fair', [{ text: DISCUSSION }]);
  await openMeeting(page, meeting);
  await pressButton(page, 'Minutes');
  await captureWithText(page, 'Send updated minutes', 'changed');
  await pressButton(page, 'More actions');
  await captureWithText(page, 'Version 1', 'menu');
});

test('a participant’s states', async ({ page }) => {
  const { organizer, sam, meeting, options } = await createFinishedMeeting();
  await organizer.api.POST('/meetings/{meetingId}/minutes/send', { ...options, body: {} });
  await signIn(page, sam);
  await openMeeting(page, meeting);
  const heldRoutes: Route[] = [];
  await page.route(MINUTES_URL, (route) => void heldRoutes.push(route));
  await pressButton(page, 'Minutes');
  await captureScreen(page, 'minutes-loading');
  const error = { code: 'internal_error', message: '', fields: {} };
  const headers = { 'x-server-time': String(Date.now()) };
  await Promise.all(
    heldRoutes.map((route) => route.fulfill({ status: 500, headers, json: { error } })),
  );
  await captureWithText(page, 'This didn’t load', 'error');
  await page.unrouteAll();
  await openMeeting(page, meeting);
  await pressButton(page, 'Minutes');
  await captureWithText(page, /^Sent /, 'participant');
  await goOffline(page);
  await captureWithText(page, 'Offline', 'offline');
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
  await addNotes(organizer, meeting, 'Treasurer’s report', [...discussion, decision]);
  await addNotes(organizer, meeting, 'Spring fair', [...discussion, ...discussion, ...tasks]);
  const followUp = await createMeeting(organizer, {
    title: 'February board meeting',
    previousMeetingId: meeting.id,
    approvesMinutes: true,
  });
  await signIn(page, organizer);
  await openMeetingNotes(page, followUp);
  await captureWithText(page, /never sent/, 'approval-row');
  await pressButton(page, 'Share');
  await captureWithText(page, 'Share the previous minutes?', 'approval-share');
  await pressButton(page, 'Share minutes');
  await pressButton(page, 'Review and approve');
  await captureWithText(page, 'Correct notes', 'approval-preview');
  await pressButton(page, 'Mark approved');
  await captureWithText(page, 'Approve these minutes?', 'approval-confirm');
  await pressButton(page, 'Approve');
  await captureWithText(page, 'Send approved minutes', 'approved');

  const printout = await readBody(
    organizer.api.GET('/meetings/{meetingId}/minutes/printout', options),
  );
  await page.goto('about:blank');
  await page.setContent(printout.html);
  await page.pdf({ path: path.join(SCREENSHOT_DIRECTORY, 'minutes.pdf'), format: 'A4' });
});
