import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { createEmailAddress, signIn, type Account } from './accounts';
import { createMeeting } from './meetings';

type Meeting = Schemas['Meeting'];
type NoteInput = Omit<Schemas['NoteCreate'], 'updatedAt' | 'kind'> & { kind?: Schemas['NoteKind'] };

const CONCURRENT_REQUEST_COUNT = 8;

/** A meeting that starts now, so that the Meetings tab offers "Take notes". */
export function createRunningMeeting(
  organizer: Account,
  fields: Partial<Schemas['MeetingCreate']> = {},
): Promise<Meeting> {
  return createMeeting(organizer, {
    title: 'January board meeting',
    startsAt: new Date().toISOString(),
    participants: [{ email: createEmailAddress('sam'), name: 'Sam Reyes' }],
    agendaItems: [
      { title: 'Treasurer’s report', presenter: 'Priya', minutes: 10 },
      { title: 'Spring fair', minutes: 15 },
      { title: 'Any other business', minutes: 5 },
    ],
    ...fields,
  });
}

/** Adds the notes through the API, in the given order. */
export async function addNotes(author: Account, meeting: Meeting, notes: NoteInput[]) {
  const firstTime = Date.now() - notes.length;
  const bodies = notes.map((note, index) => ({
    kind: 'note' as const,
    taskId: randomUUID(),
    updatedAt: new Date(firstTime + index).toISOString(),
    ...note,
  }));
  while (bodies.length > 0) {
    await Promise.all(
      bodies.splice(0, CONCURRENT_REQUEST_COUNT).map((body) =>
        author.api.PUT('/meetings/{meetingId}/notes/{noteId}', {
          params: { path: { meetingId: meeting.id, noteId: randomUUID() } },
          body,
        }),
      ),
    );
  }
}

/** `addNotes` under the agenda item with the title `itemTitle`. */
export function addItemNotes(
  author: Account,
  meeting: Meeting,
  itemTitle: string,
  notes: NoteInput[],
) {
  const agendaItemId = meeting.agendaItems.find(({ title }) => title === itemTitle)?.id;
  return addNotes(
    author,
    meeting,
    notes.map((note) => ({ agendaItemId, ...note })),
  );
}

/** Adds a task note, and returns its task's id. */
export async function addTaskNote(author: Account, meeting: Meeting, text: string) {
  const taskId = randomUUID();
  await addNotes(author, meeting, [{ kind: 'task', text, taskId }]);
  return taskId;
}

/** Notes of uneven height, numbered from 1 and spread evenly over the agenda. */
export function buildNumberedNotes({ agendaItems }: Meeting, noteCount: number): NoteInput[] {
  return Array.from({ length: noteCount }, (_, index) => ({
    kind: index % 7 === 0 ? 'decision' : 'note',
    text: `Remark ${index + 1}. ${'The hall is free in April. '.repeat(index % 4)}`,
    agendaItemId: agendaItems[Math.floor((index * agendaItems.length) / noteCount)]?.id,
  }));
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

/** Opens Notes of the running meeting from the Meetings tab. */
export async function openNotes(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Take notes/ }).click();
  await getComposer(page).waitFor();
}

export async function signInAndOpenNotes(page: Page, account: Account): Promise<void> {
  await signIn(page, account);
  await openNotes(page);
}

export async function addNote(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await getComposer(page).press('Enter');
}

export function getNoteRow(page: Page, text: string | RegExp) {
  return page.getByRole('button', { name: text });
}
