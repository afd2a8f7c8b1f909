import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '@/api/schema';

import type { Account } from './accounts';
import { pressButton } from './meeting-steps';

type Schemas = components['schemas'];
type Meeting = Schemas['Meeting'];

export function getMeetingOptions({ id }: Meeting) {
  return { params: { path: { meetingId: id } } };
}

/** Adds the notes in order, under the agenda item with the title `itemTitle`. */
export async function addNotes(
  author: Account,
  meeting: Meeting,
  itemTitle: string,
  notes: readonly (Partial<Schemas['NoteCreate']> & { text: string })[],
): Promise<void> {
  const agendaItemId = meeting.agendaItems.find(({ title }) => title === itemTitle)?.id;
  for (const note of notes) {
    const updatedAt = new Date().toISOString();
    await author.api.PUT('/meetings/{meetingId}/notes/{noteId}', {
      params: { path: { meetingId: meeting.id, noteId: randomUUID() } },
      body: { kind: 'note', agendaItemId, taskId: randomUUID(), updatedAt, ...note },
    });
  }
}

export async function deferItem(organizer: Account, meeting: Meeting, itemTitle: string) {
  const itemId = meeting.agendaItems.find(({ title }) => title === itemTitle)?.id ?? '';
  await organizer.api.PATCH('/meetings/{meetingId}/agenda-items/{itemId}', {
    params: { path: { meetingId: meeting.id, itemId } },
    body: { isDeferred: true },
  });
}

export function buildCarriedMotion(mover: string, seconder: string): Schemas['Motion'] {
  return { mover, seconder, votesFor: 3, votesAgainst: 1, abstentions: null, outcome: 'carried' };
}

/** Restarts the app, and opens the meeting from the Meetings tab. */
export async function openMeeting(
  page: Page,
  { title }: { title: string },
  tab?: 'Past',
): Promise<void> {
  await page.reload();
  if (tab) await page.getByRole('radio', { name: tab }).click();
  await page.getByRole('button', { name: title }).first().click();
}

export async function openMeetingNotes(page: Page, meeting: Meeting): Promise<void> {
  await openMeeting(page, meeting);
  await page.getByRole('tab', { name: /^Notes/ }).click();
}

export async function finishOpenMeeting(page: Page): Promise<void> {
  await pressButton(page, 'Finish');
  await pressButton(page, 'Finish meeting');
}
