import { createAccount, createEmailAddress, readBody, signIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createMeeting, pressButton, selectMeetingAction } from './support/meeting-steps';
import { getMeetingOptions } from './support/minutes';

test('a draft discarded on Android is not recorded as sent', async ({ page }) => {
  const organizer = await createAccount();
  const meeting = await createMeeting(organizer);
  page.on('dialog', (composer) => composer.dismiss());
  await signIn(page, organizer, '/?mail=android');
  await pressButton(page, /Board meeting/);

  await pressButton(page, 'Send agenda');
  await pressButton(page, /Open in my mail app/);
  await pressButton(page, 'Not yet');

  await expect(page.getByRole('button', { name: 'Send agenda' })).toBeEnabled();
  const request = organizer.api.GET('/meetings/{meetingId}', getMeetingOptions(meeting));
  expect((await readBody(request)).agendaSentAt).toBeNull();
});

test('participants are told of a cancellation', async ({ page }) => {
  const organizer = await createAccount();
  const email = createEmailAddress('june');
  const meeting = await createMeeting(organizer, { participants: [{ email }] });
  await organizer.api.POST('/meetings/{meetingId}/agenda/mark-sent', getMeetingOptions(meeting));
  await signIn(page, organizer);
  await pressButton(page, /Board meeting/);
  await selectMeetingAction(page, 'Cancel meeting');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await pressButton(page, 'Cancel meeting');

  await pressButton(page, 'Tell participants');
  await pressButton(page, 'Send email');

  expect((await waitForEmail(email, /^Cancelled/)).text).toContain('will not take place');
});
