import { readFile } from 'node:fs/promises';

import { createAccount, createEmailAddress, readBody, signIn } from './support/accounts';
import { clickButton, fillFields, openSettings } from './support/controls';
import { expect, test } from './support/fixtures';
import { waitForEmail } from './support/inbox';
import { createTask } from './support/tasks';
import { addTeammate, createMeetingWithTask } from './support/team';

const BOARD_MEETING = { title: 'Board meeting', taskTitle: 'Book the hall' };

test('an invited teammate sees stand-alone tasks but not a one-on-one or its tasks', async ({
  page,
  secondPage,
}) => {
  const ada = await createAccount();
  const oneOnOne = await createMeetingWithTask(ada, {
    title: 'One-on-one with Priya',
    taskTitle: 'Review Priya’s pay',
    emails: [createEmailAddress('priya')],
  });
  await createTask(ada, { title: 'Renew the insurance' });
  const email = createEmailAddress('sam');

  await signIn(page, ada);
  await openSettings(page);
  await clickButton(page, /^Team/);
  await clickButton(page, 'Invite a teammate');
  await fillFields(page, { Email: email.toUpperCase() });
  await clickButton(page, 'Invite');
  await waitForEmail(email, /Ada Okafor invited you/);

  const sam = await createAccount({ name: 'Sam Lind', email, plan: 'free' });
  await signIn(secondPage, sam);
  await clickButton(secondPage, 'Accept');
  await expect(secondPage.getByText('You’ve joined the team')).toBeVisible();

  await expect(secondPage.getByText('No meetings yet')).toBeVisible();
  await secondPage.getByRole('tab', { name: /Tasks/ }).click();
  await expect(secondPage.getByText('Renew the insurance')).toBeVisible();
  await expect(secondPage.getByText('Review Priya’s pay')).toHaveCount(0);
  await expect(sam.api.GET('/meetings/{meetingId}', oneOnOne)).rejects.toThrow('404');
});

test('deleting an account keeps a finished meeting and gives no second trial', async ({
  page,
  secondPage,
}) => {
  const ada = await createAccount();
  const sam = await createAccount({ name: 'Sam Lind', plan: 'free' });
  await addTeammate(ada, sam);
  const emails = [sam.email];
  const finished = await createMeetingWithTask(ada, { ...BOARD_MEETING, emails });
  await ada.api.POST('/meetings/{meetingId}/finish', finished);
  await createMeetingWithTask(ada, { title: 'Planning', taskTitle: 'Draft a plan', emails });

  await signIn(page, ada);
  await openSettings(page);
  await clickButton(page, 'Delete account');
  await clickButton(page, /Choose/);
  await page.getByRole('radio', { name: /Sam Lind/ }).click();
  await fillFields(page, { 'Your password': ada.password });
  await clickButton(page, 'Delete my account');
  await expect(page.getByText(/your account, 1\smeeting and 1\stask\. It can’t/)).toBeVisible();
  await clickButton(page, 'Delete forever');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await signIn(secondPage, sam);
  await expect(secondPage.getByText('Planning')).toHaveCount(0);
  await openSettings(secondPage);
  await clickButton(secondPage, /^Team/);
  await expect(secondPage.getByRole('button', { name: 'Invite a teammate' })).toBeVisible();
  const keptMeeting = await readBody(sam.api.GET('/meetings/{meetingId}', finished));
  expect(keptMeeting.notes).toMatchObject([{ text: 'Book the hall', author: null }]);

  const newAccount = await createAccount({ email: ada.email, plan: 'free' });
  await expect(newAccount.api.POST('/billing/trial')).rejects.toThrow('trial_already_used');
  await expect(newAccount.api.GET('/meetings/{meetingId}', finished)).rejects.toThrow('404');
});

test('the organizer hands a meeting over', async ({ page }) => {
  const ada = await createAccount();
  const sam = await createAccount({ name: 'Sam Lind', plan: 'free' });
  await addTeammate(ada, sam);
  const meeting = await createMeetingWithTask(ada, { ...BOARD_MEETING, emails: [sam.email] });

  await signIn(page, ada);
  await clickButton(page, /Board meeting/);
  await clickButton(page, 'More actions');
  await clickButton(page, /Hand over/);
  await page.getByRole('radio', { name: /Sam Lind/ }).click();
  await clickButton(page, 'Hand over');

  await expect(page.getByText('Sam Lind is now the organizer')).toBeVisible();
  expect(await readBody(sam.api.GET('/meetings/{meetingId}', meeting))).toMatchObject({
    canEdit: true,
  });
});

test('the export downloads as JSON', async ({ page }) => {
  const ada = await createAccount();
  await createMeetingWithTask(ada, { ...BOARD_MEETING, emails: [] });
  await signIn(page, ada);
  await openSettings(page);

  const download = page.waitForEvent('download');
  await clickButton(page, /Export my data/);

  expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
    meetings: [{ title: 'Board meeting' }],
    tasks: [{ title: 'Book the hall' }],
  });
});
