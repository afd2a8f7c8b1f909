import path from 'node:path';

import { createAccount, createEmailAddress, readBody, signIn } from '../support/accounts';
import { captureScreen, SCREENSHOT_DIRECTORY } from '../support/capture-screen';
import { clickButton } from '../support/controls';
import { addFile, openFiles } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { waitForEmail } from '../support/inbox';
import { createMeeting, getMeetingOptions } from '../support/meetings';
import { addTaskNote } from '../support/notes';

test('Send agenda and Tell participants', async ({ page, secondPage }) => {
  test.slow();
  const organizer = await createAccount();
  const email = createEmailAddress('june');
  const previousMeeting = await createMeeting(organizer, { title: 'December board meeting' });
  await addTaskNote(organizer, previousMeeting, 'Get three roof quotes');
  const meeting = await createMeeting(organizer, {
    title: 'January board meeting',
    location: 'Library, room 2',
    videoLink: 'https://meet.example/abc-defg',
    previousMeetingId: previousMeeting.id,
    participants: [{ email, name: 'June Park' }],
    agendaItems: [
      { title: 'Treasurer’s report', presenter: 'Priya', minutes: 20 },
      { title: 'Spring fair', presenter: 'Tomás', minutes: 15 },
    ],
  });
  const options = getMeetingOptions(meeting);

  async function captureEmail(subject: RegExp, name: string) {
    await secondPage.setContent((await waitForEmail(email, subject)).html);
    await captureScreen(secondPage, name);
  }

  async function tellParticipants(name: string) {
    await page.reload();
    await clickButton(page, /January board meeting/);
    await expect(page.getByText('Tell participants')).toBeVisible();
    await captureScreen(page, name);
    await clickButton(page, 'Tell participants');
    await captureScreen(page, `${name}-confirmation`);
    await clickButton(page, 'Send email');
  }

  page.on('dialog', (composer) => composer.dismiss());
  await signIn(page, organizer, '/?mail=android');
  await openFiles(page, meeting.title);
  await addFile(page, 'Accounts December.pdf', Buffer.alloc(1000));
  await page.getByRole('tab', { name: /Agenda/ }).click();
  await clickButton(page, 'Send agenda');
  await captureScreen(page, 'send-agenda-choice');
  await clickButton(page, /Open in my mail app/);
  await expect(page.getByText('Did you send the agenda?')).toBeVisible();
  await captureScreen(page, 'send-agenda-question');
  await clickButton(page, 'Not yet');
  await clickButton(page, 'Send agenda');
  await clickButton(page, /Send from Minutebook/);
  await captureEmail(/^Agenda/, 'send-agenda-email');
  await captureScreen(page, 'send-agenda-progress');

  await organizer.api.PATCH('/meetings/{meetingId}', { ...options, body: { durationMin: 90 } });
  await tellParticipants('tell-rescheduled');
  await captureEmail(/^Updated/, 'tell-rescheduled-email');

  await organizer.api.POST('/meetings/{meetingId}/cancel', options);
  await tellParticipants('tell-cancelled');
  await captureEmail(/^Cancelled/, 'tell-cancelled-email');

  const request = organizer.api.GET('/meetings/{meetingId}/agenda/printout', options);
  await secondPage.setContent((await readBody(request)).html);
  await secondPage.pdf({ path: path.join(SCREENSHOT_DIRECTORY, 'agenda.pdf'), format: 'A4' });
});
