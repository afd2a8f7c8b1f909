import type { Page } from '@playwright/test';

import { createAccount, createEmailAddress, signIn } from './support/accounts';
import { clickButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchMeeting } from './support/meetings';
import {
  addNote,
  addNotes,
  buildNumberedNotes,
  createRunningMeeting,
  getComposer,
  getNoteRow,
  openNotes,
  signInAndOpenNotes,
} from './support/notes';
import { goOffline, goOnline } from './support/offline';

async function startMeeting(page: Page) {
  const ada = await createAccount();
  const meeting = await createRunningMeeting(ada);
  await signInAndOpenNotes(page, ada);
  return { fetchStoredMeeting: () => fetchMeeting(ada, meeting) };
}

async function createSharedMeeting() {
  const [ada, sam] = await Promise.all([
    createAccount(),
    createAccount({ name: 'Sam Reyes', email: createEmailAddress('sam'), plan: 'free' }),
  ]);
  const meeting = await createRunningMeeting(ada, {
    participants: [{ email: sam.email, name: 'Sam Reyes' }],
  });
  return { ada, sam, meeting };
}

/** Returns a function that reads how many times the page has been tapped since this call. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('acceptance check 10: an offline note survives a restart and syncs', async ({ page }) => {
  const { fetchStoredMeeting } = await startMeeting(page);
  await goOffline(page);
  await addNote(page, 'Budget freeze until April');
  await expect(page.getByText('Offline · 1 note saved on this phone').last()).toBeVisible();

  await page.reload();
  await openNotes(page);

  await expect(getNoteRow(page, 'Budget freeze until April')).toBeVisible();
  expect((await fetchStoredMeeting()).notes).toEqual([]);

  await goOnline(page);

  await expect
    .poll(fetchStoredMeeting)
    .toMatchObject({ notes: [{ text: 'Budget freeze until April' }] });
  await expect(page.getByRole('img', { name: 'Saved on this phone' })).toBeHidden();
});

test('“Take notes” on the Meetings tab focuses the composer', async ({ page }) => {
  await startMeeting(page);

  await expect(getComposer(page)).toBeFocused();
});

test('“Take notes” on the agenda focuses the composer', async ({ page }) => {
  await startMeeting(page);
  await page.getByRole('tab', { name: /^Agenda/ }).click();

  await clickButton(page, 'Take notes');

  await expect(getComposer(page)).toBeFocused();
});

test('the Notes tab opens without focusing the composer', async ({ page }) => {
  await startMeeting(page);
  await page.getByRole('tab', { name: /^Agenda/ }).click();

  await page.getByRole('tab', { name: /^Notes/ }).click();

  await expect(getComposer(page)).not.toBeFocused();
});

test('adds a task with its owner and due date in one tap', async ({ page }) => {
  const { fetchStoredMeeting } = await startMeeting(page);
  const getTapCount = await countTaps(page);

  await getComposer(page).pressSequentially('Sam to book the hall by Friday');
  await page.getByRole('button', { name: 'Add as task' }).tap();

  await expect.poll(fetchStoredMeeting).toMatchObject({
    tasks: [{ title: 'Book the hall', owner: { name: 'Sam Reyes' }, dueDate: expect.any(String) }],
  });
  expect(await getTapCount()).toBe(1);
});

test('adds a task with its owner and due date in four taps without the parser', async ({
  page,
}) => {
  const { fetchStoredMeeting } = await startMeeting(page);
  const getTapCount = await countTaps(page);

  await getComposer(page).pressSequentially('Design the poster');
  await page.getByRole('radio', { name: 'Task' }).tap();
  await page.getByRole('radio', { name: 'Sam Reyes' }).tap();
  await page.getByRole('radio', { name: 'Tomorrow' }).tap();
  await page.getByRole('button', { name: 'Add note' }).tap();

  await expect.poll(fetchStoredMeeting).toMatchObject({
    tasks: [
      { title: 'Design the poster', owner: { name: 'Sam Reyes' }, dueDate: expect.any(String) },
    ],
  });
  expect(await getTapCount()).toBe(4);
});

test('keeps every keystroke of notes that are typed without a pause', async ({ page }) => {
  const { fetchStoredMeeting } = await startMeeting(page);
  const texts = Array.from({ length: 15 }, (_, index) => `Point ${index + 1}`);
  await getComposer(page).focus();

  await page.keyboard.type(`${texts.join('\n')}\n`);

  await expect.poll(fetchStoredMeeting).toMatchObject({ notes: texts.map((text) => ({ text })) });
  await expect(getNoteRow(page, 'Point 15')).toBeInViewport({ ratio: 1 });
  await expect(getComposer(page)).toBeFocused();
});

test('two users take notes in one meeting', async ({ page, secondPage }) => {
  const { ada, sam } = await createSharedMeeting();
  await Promise.all([signInAndOpenNotes(page, ada), signInAndOpenNotes(secondPage, sam)]);
  await addNote(page, 'Reserves cover four months');
  await getComposer(page).pressSequentially('Half a thou');

  await addNote(secondPage, 'The hall is free in April');

  const samsRow = getNoteRow(page, 'The hall is free in April');
  await expect(samsRow.getByRole('img', { name: 'Sam Reyes' })).toBeVisible();
  await expect(getNoteRow(secondPage, 'Reserves cover four months')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half a thou');
  await expect(getComposer(page)).toBeFocused();
});

test('shows a private note to its author only', async ({ page, secondPage }) => {
  const { ada, sam } = await createSharedMeeting();
  await Promise.all([signInAndOpenNotes(page, ada), signInAndOpenNotes(secondPage, sam)]);
  const lock = secondPage.getByRole('switch', { name: 'Private note' });

  await lock.tap();
  await addNote(secondPage, 'Ask for a discount');
  await lock.tap();
  await addNote(secondPage, 'The hall is free in April');

  await expect(getNoteRow(page, 'The hall is free in April')).toBeVisible();
  await expect(page.getByText('Ask for a discount')).toBeHidden();
  await expect(getNoteRow(secondPage, /Private.*Ask for a discount/i)).toBeVisible();
});

test('keeps the visible notes still when a note arrives above them', async ({ page }) => {
  const { ada, sam, meeting } = await createSharedMeeting();
  await addNotes(ada, meeting, buildNumberedNotes(meeting, 90));
  await signInAndOpenNotes(page, ada);
  const lastRow = getNoteRow(page, 'Remark 90.');
  await expect(lastRow).toBeInViewport({ ratio: 1 });
  await getComposer(page).fill('Typing');
  const expectedBox = await lastRow.boundingBox();

  await addNotes(sam, meeting, [{ text: 'Late', agendaItemId: meeting.agendaItems[0]?.id }]);

  await expect(page.getByRole('tab', { name: /Notes.*91/ })).toBeVisible();
  await expect
    .poll(async () => (await lastRow.boundingBox())?.y)
    .toBeCloseTo(expectedBox?.y ?? 0, -0.5);
});

test('keeps the newest note in view when the keyboard takes its space', async ({ page }) => {
  const ada = await createAccount();
  const meeting = await createRunningMeeting(ada);
  await addNotes(ada, meeting, buildNumberedNotes(meeting, 30));
  await signInAndOpenNotes(page, ada);
  await expect(getNoteRow(page, 'Remark 30.')).toBeInViewport({ ratio: 1 });

  // The preview has no keyboard; on a phone it shrinks the screen in the same way.
  await page.setViewportSize({ width: 390, height: 508 });

  await expect(getNoteRow(page, 'Remark 30.')).toBeInViewport({ ratio: 1 });
});

test('scrolls back to the current item for a new note', async ({ page }) => {
  const ada = await createAccount();
  const meeting = await createRunningMeeting(ada);
  await addNotes(ada, meeting, buildNumberedNotes(meeting, 150));
  await signInAndOpenNotes(page, ada);
  await getComposer(page).fill('Budget freeze');
  await getNoteRow(page, 'Remark 150.').hover();
  // A wheel event, unlike a drag, does not cancel the list's initial scroll.
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(getNoteRow(page, 'Remark 1.')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await getComposer(page).press('Enter');

  await expect(getNoteRow(page, 'Budget freeze')).toBeInViewport({ ratio: 1 });
});

test('opens a search result at its note among 1,000', async ({ page }) => {
  const ada = await createAccount();
  const meeting = await createRunningMeeting(ada);
  const notes = buildNumberedNotes(meeting, 1000);
  await addNotes(ada, meeting, notes.with(700, { ...notes[700], text: 'Budget freeze' }));
  await signIn(page, ada);

  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill('freeze');
  await page.getByRole('button', { name: /Budget freeze/ }).click();

  await expect(page.getByTestId('highlighted-note')).toContainText('Budget freeze');
  await expect(page.getByTestId('highlighted-note')).toBeInViewport({ ratio: 1 });
});
