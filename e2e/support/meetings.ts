import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import { readBody, type Account } from './accounts';
import { clickButton } from './controls';

type Meeting = Schemas['Meeting'];

/** Creates a meeting that starts in ten minutes, unless `fields` says otherwise. */
export function createMeeting({ api }: Account, fields: Partial<Schemas['MeetingCreate']> = {}) {
  const startsAt = new Date(Date.now() + 10 * 60_000).toISOString();
  const body = { title: 'Board meeting', startsAt, durationMin: 60, ...fields };
  return readBody(api.POST('/meetings', { body }));
}

export async function selectMeetingAction(page: Page, name: string) {
  await clickButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export function getMeetingOptions({ id }: Meeting) {
  return { params: { path: { meetingId: id } } };
}

export function fetchMeeting(account: Account, meeting: Meeting): Promise<Meeting> {
  return readBody(account.api.GET('/meetings/{meetingId}', getMeetingOptions(meeting)));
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
