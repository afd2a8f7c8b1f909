import { createAccount, createEmailAddress, readBody, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import {
  createMeeting,
  fetchMeeting,
  getMeetingOptions,
  selectMeetingAction,
} from './support/meetings';

test('a draft discarded on Android is not recorded as sent', async ({ page }) => {
  const organizer = await createAccount();
  const meeting = await createMeeting(organizer);
  page.on('dialog', (composer) => composer.dismiss());
  await signIn(page, organizer, '/?mail=android');
  await clickButton(page, /Board meeting/);

  await clickButton(page, 'Send agenda');
  await clickButton(page, /Open in my mail app/);
  await clickButton(page, 'Not yet');

  await expect(page.getByRole('button', { name: 'Send agenda' })).toBeEnabled();
  const request = organizer.api.GET('/meetings/{meetingId}', getMeetingOptions(meeting));
  expect((await readBody(request)).agendaSentAt).toBeNull();
});

test('sending the agenda schedules a draft', async ({ page }) => {
  const organizer = await createAccount();
  const meeting = await createMeeting(organizer, { startsAt: null });
  await signIn(page, organizer);
  await page.getByRole('radio', { name: /^Drafts/ }).click();
  await clickButton(page, /Board meeting/);

  await clickButton(page, 'Send agenda');
  await clickButton(page, /Send from Minutebook/);

  await expect.poll(() => fetchMeeting(organizer, meeting)).toMatchObject({ status: 'scheduled' });
});

test('participants are told of a cancellation', async ({ page }) => {
  const organizer = await createAccount();
  const email = createEmailAddress('june');
  const meeting = await createMeeting(organizer, { participants: [{ email }] });
  await organizer.api.POST('/meetings/{meetingId}/agenda/mark-sent', getMeetingOptions(meeting));
  await signIn(page, organizer);
  await clickButton(page, /Board meeting/);
  await selectMeetingAction(page, 'Cancel meeting');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await clickButton(page, 'Cancel meeting');

  await clickButton(page, 'Tell participants');
  await clickButton(page, 'Send email');

  expect((await waitForEmail(email, /^Cancelled/)).text).toContain('will not take place');
});
