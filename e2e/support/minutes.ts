import type { Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { Account } from './accounts';
import { clickButton } from './controls';
import { openMeeting } from './meetings';

type Meeting = Schemas['Meeting'];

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

export async function openMeetingNotes(page: Page, meeting: Meeting): Promise<void> {
  await openMeeting(page, meeting);
  await page.getByRole('tab', { name: /^Notes/ }).click();
}

export async function finishOpenMeeting(page: Page): Promise<void> {
  await clickButton(page, 'Finish');
  await clickButton(page, 'Finish meeting');
}
