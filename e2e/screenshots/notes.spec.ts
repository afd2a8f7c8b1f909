import type { Page } from '@playwright/test';

import { createAccount, createEmailAddress } from '../support/accounts';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import {
  addNote,
  createRunningMeeting,
  getComposer,
  getNoteRow,
  addNotes,
  signInAndOpenNotes,
} from '../support/notes';
import { goOffline, goOnline } from '../support/offline';
import { getRelativeDate } from '../support/tasks';

async function openBoardMeeting(page: Page) {
  const [ada, tomas] = await Promise.all([
    createAccount(),
    createAccount({ name: 'Tomás Vidal', plan: 'free' }),
  ]);
  const priyaEmail = createEmailAddress('priya');
  const meeting = await createRunningMeeting(ada, {
    participants: [
      { email: createEmailAddress('sam'), name: 'Sam Reyes' },
      { email: priyaEmail, name: 'Priya Nair' },
      { email: tomas.email },
      { email: createEmailAddress('june'), name: 'June Park' },
    ],
  });
  const [reportId, fairId] = meeting.agendaItems.map(({ id }) => id);
  const dueDate = getRelativeDate(4);
  await addNotes(ada, meeting, [
    { agendaItemId: reportId, text: 'Reserves cover four months of running costs.' },
    {
      agendaItemId: reportId,
      kind: 'decision',
      text: 'Budget freeze on new equipment until April.',
    },
    {
      agendaItemId: reportId,
      kind: 'task',
      text: 'Send the revised budget',
      ownerEmail: priyaEmail,
      dueDate,
    },
  ]);
  await addNotes(tomas, meeting, [
    { agendaItemId: fairId, text: 'The hall is free on 17 and 24 April.' },
    { agendaItemId: fairId, kind: 'decision', text: 'The fair will be on 24 April.' },
  ]);
  await signInAndOpenNotes(page, ada);
  const cancelMeeting = () =>
    ada.api.POST('/meetings/{meetingId}/cancel', { params: { path: { meetingId: meeting.id } } });
  return { cancelMeeting };
}

test('no notes', async ({ page }) => {
  const ada = await createAccount();
  await createRunningMeeting(ada);
  await signInAndOpenNotes(page, ada);
  await captureScreen(page, 'notes-empty');

  await addNote(
    page,
    'Quotes at example.com/roof, or ask ana@test.example.\nTwo are still missing.',
  );
  await page.getByRole('switch', { name: 'Private note' }).tap();
  await addNote(page, 'Ask Priya about the overdraft afterwards');
  await captureScreen(page, 'notes-private-and-links');

  await getComposer(page).fill('A very long note. '.repeat(230));
  await captureScreen(page, 'notes-too-long');
});

test('a follow-up with open tasks and minutes to approve', async ({ page }) => {
  const ada = await createAccount();
  const previousMeeting = await createRunningMeeting(ada, { startsAt: '2026-12-14T18:30:00Z' });
  await addNotes(ada, previousMeeting, [
    { kind: 'task', text: 'Get three roof quotes' },
    { kind: 'task', text: 'Update the volunteer list', ownerEmail: createEmailAddress('june') },
  ]);
  await createRunningMeeting(ada, {
    previousMeetingId: previousMeeting.id,
    approvesMinutes: true,
    agendaItems: [
      {
        title: 'Renewal of the lease on the boathouse and the lower field',
        presenter: 'Maximiliane Featherstonehaugh',
      },
    ],
  });
  await signInAndOpenNotes(page, ada);
  await captureScreen(page, 'notes-follow-up');

  await page.getByRole('button', { name: /Renewal of the lease/ }).tap();
  await page.getByRole('button', { name: 'Item actions' }).tap();
  await captureScreen(page, 'notes-item-actions');

  await page.getByRole('button', { name: 'Defer to next meeting' }).tap();
  await page.getByText('Deferred').waitFor();
  await captureScreen(page, 'notes-deferred');
});

test('composer', async ({ page }) => {
  await openBoardMeeting(page);
  await captureScreen(page, 'notes-reading');

  await getComposer(page).fill('Sam to book the hall by Friday');
  await captureScreen(page, 'notes-suggestion');

  await goOffline(page);
  await page.getByRole('button', { name: 'Add as task' }).tap();
  await getComposer(page).pressSequentially('Design the poster @');
  await captureScreen(page, 'notes-mention');

  await getComposer(page).fill('Design the poster');
  await page.getByRole('radio', { name: 'Task' }).tap();
  await page.getByRole('radio', { name: 'Sam Reyes' }).tap();
  await page.getByRole('radio', { name: 'Next week' }).tap();
  await captureScreen(page, 'notes-task-chips-offline');
});

test('editing', async ({ page }) => {
  await openBoardMeeting(page);
  await getNoteRow(page, 'Send the revised budget').tap();
  await captureScreen(page, 'notes-edit');

  await page.getByRole('button', { name: 'Delete note' }).tap();
  await captureScreen(page, 'notes-delete-task');

  await page.getByRole('button', { name: 'Keep editing' }).tap();
  await page.getByRole('button', { name: 'Move to another item' }).tap();
  await captureScreen(page, 'notes-move');
});

test('motion', async ({ page }) => {
  await openBoardMeeting(page);
  await getComposer(page).fill('That the stall fee rise to £15');
  await page.getByRole('radio', { name: 'Decision' }).tap();
  await captureScreen(page, 'notes-decision');

  await page.getByRole('button', { name: 'Motion', exact: true }).tap();
  await page.getByRole('radio', { name: 'Sam Reyes' }).first().tap();
  await page.getByRole('textbox', { name: /^Seconded by/ }).fill('June Park');
  await page.getByRole('textbox', { name: 'For', exact: true }).fill('4');
  await page.getByRole('textbox', { name: 'Against' }).fill('1');
  await captureScreen(page, 'notes-motion-sheet');

  await page.getByRole('button', { name: 'Done' }).tap();
  await page.getByRole('button', { name: 'Add note' }).tap();
  await captureScreen(page, 'notes-motion');
});

test('a cancelled meeting refuses an offline note', async ({ page }) => {
  const { cancelMeeting } = await openBoardMeeting(page);
  await goOffline(page);
  await addNote(page, 'Last year’s raffle raised £640.');
  await cancelMeeting();
  await goOnline(page);
  await expect(getComposer(page)).toBeHidden();
  await captureScreen(page, 'notes-read-only');

  await getNoteRow(page, 'The hall is free').tap();
  await captureScreen(page, 'notes-read-only-actions');

  await page.getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Review' }).last().tap();
  await captureScreen(page, 'notes-not-saved');
});
