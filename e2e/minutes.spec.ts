import { createAccount, createEmailAddress, readBody, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { listEmails, waitForEmail } from './support/inbox';
import { createMeeting, getMeetingOptions, openMeeting } from './support/meetings';
import {
  buildCarriedMotion,
  deferItem,
  finishOpenMeeting,
  openMeetingNotes,
} from './support/minutes';
import { addItemNotes } from './support/notes';

const MOTION_SENTENCE = 'Moved by Ada, seconded by June, and carried (3 for, 1 against).';

async function createMeetingWithNotes() {
  const organizer = await createAccount();
  const june = { email: createEmailAddress('june'), name: 'June Park' };
  const meeting = await createMeeting(organizer, {
    title: 'January board meeting',
    participants: [june],
    agendaItems: [{ title: 'Finance' }, { title: 'Car park' }],
  });
  await addItemNotes(organizer, meeting, 'Finance', [
    { kind: 'decision', text: 'Budget freeze', motion: buildCarriedMotion('Ada', 'June') },
    { kind: 'task', text: 'Get roof quotes', ownerEmail: june.email, dueDate: '2099-03-10' },
  ]);
  return { organizer, june, meeting };
}

test('acceptance check 6: finishing produces the decision line and the task row', async ({
  page,
}) => {
  const { organizer, meeting } = await createMeetingWithNotes();
  await signIn(page, organizer);
  await openMeeting(page, meeting);

  await finishOpenMeeting(page);

  await expect(page.getByText('Decision: Budget freeze')).toBeVisible();
  await expect(page.getByText('Get roof quotesJune Park10 Mar 2099')).toBeVisible();
});

test('a due date with a year fits on one line', async ({ page }) => {
  const { organizer, meeting } = await createMeetingWithNotes();
  await signIn(page, organizer);
  await openMeeting(page, meeting);

  await finishOpenMeeting(page);

  const lineCount = await page
    .getByText('10 Mar 2099', { exact: true })
    .last()
    .evaluate((cell) => {
      const range = document.createRange();
      range.selectNodeContents(cell);
      return range.getClientRects().length;
    });
  expect(lineCount).toBe(1);
});

test('acceptance check 7: sending emails each participant once', async ({ page }) => {
  const { organizer, june, meeting } = await createMeetingWithNotes();
  await signIn(page, organizer);
  await openMeeting(page, meeting);
  await finishOpenMeeting(page);

  await clickButton(page, 'Send minutes to 2 people');

  await expect(page.getByRole('dialog').getByText('Sent to 2 people')).toBeVisible();
  for (const { email } of [organizer, june]) {
    expect((await waitForEmail(email, /^Minutes/)).text).toContain('Decision: Budget freeze');
    expect(await listEmails(email, /^Minutes/)).toHaveLength(1);
  }
  const request = organizer.api.GET('/meetings/{meetingId}', getMeetingOptions(meeting));
  expect((await readBody(request)).status).toBe('minutesSent');
});

test('the printout contains the minutes', async ({ page }) => {
  const { organizer, meeting } = await createMeetingWithNotes();
  await signIn(page, organizer);
  await openMeeting(page, meeting);
  await finishOpenMeeting(page);
  await page.getByText('Decision: Budget freeze').waitFor();

  await clickButton(page, 'Share or print');
  await clickButton(page, 'Print');

  const printout = page.frameLocator('#print-frame').locator('body');
  await expect(printout).toContainText('Decision: Budget freeze');
});

test('three monthly board meetings in a chain', async ({ page, secondPage }) => {
  const { organizer, june, meeting: january } = await createMeetingWithNotes();
  const newMember = await createAccount({ name: 'Sam Lind', plan: 'free' });
  await signIn(page, organizer);

  async function createFollowUp(title: string, previousMeetingId: string) {
    const participants = [june, { email: newMember.email }];
    const values = { title, previousMeetingId, participants, approvesMinutes: true };
    const followUp = await createMeeting(organizer, values);
    await openMeetingNotes(page, followUp);
    return followUp;
  }

  async function approvePreviousMinutes(expectedText: string) {
    await clickButton(page, 'Review and approve');
    // A cached preview appears first, and the server refuses to approve an outdated one.
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await clickButton(page, 'Mark approved');
    await clickButton(page, 'Approve');
    await expect(page.getByText(/^Approved .*on /)).toBeVisible();
    await clickButton(page, 'Back');
  }

  async function finishAndSend() {
    await finishOpenMeeting(page);
    await clickButton(page, /^Send minutes/);
    await expect(page.getByRole('dialog').getByText(/^Sent to/)).toBeVisible();
  }

  await test.step('January has a motion and defers an item', async () => {
    await deferItem(organizer, january, 'Car park');
    await openMeeting(page, january);
    await finishAndSend();
    const { text } = await waitForEmail(june.email, /^Minutes: January/);
    expect(text).toContain(MOTION_SENTENCE);
    expect(text).toContain('Deferred to the next meeting.');
  });

  const february = await createFollowUp('February board meeting', january.id);

  await test.step('a new member reads the January minutes once they are shared', async () => {
    await clickButton(page, 'Share');
    await clickButton(page, 'Share minutes');
    await expect(page.getByText('Everyone in this meeting can read them.')).toBeVisible();
    await signIn(secondPage, newMember);
    await openMeetingNotes(secondPage, february);
    await clickButton(secondPage, 'Read minutes');
    await expect(secondPage.getByText(MOTION_SENTENCE)).toBeVisible();
  });

  await test.step('February approves them as corrected and takes up the deferred item', async () => {
    await addItemNotes(organizer, january, 'Finance', [{ text: 'The freeze ends in April.' }]);
    await approvePreviousMinutes('The freeze ends in April.');
    await finishAndSend();
    const { text } = await waitForEmail(june.email, /^Minutes: February/);
    expect(text).toMatch(/“January board meeting” .* were approved as corrected\./);
    expect(text).toMatch(/\d\. Car park/);
  });

  await test.step('March approves February and still lists the open task', async () => {
    await createFollowUp('March board meeting', february.id);
    await approvePreviousMinutes('were approved as corrected');
    await finishAndSend();
    const { text } = await waitForEmail(june.email, /^Minutes: March/);
    expect(text).toMatch(/“February board meeting” .* were approved\./);
    expect(text).toContain('Get roof quotes | June Park | 10 Mar 2099 | Open');
  });

  await test.step('a later note does not alter the approved January minutes', async () => {
    await addItemNotes(organizer, january, 'Finance', [{ text: 'An afterthought' }]);
    const { text } = await readBody(
      organizer.api.GET('/meetings/{meetingId}/minutes/printout', getMeetingOptions(january)),
    );
    expect(text).toContain('The freeze ends in April.');
    expect(text).not.toContain('An afterthought');
  });
});
