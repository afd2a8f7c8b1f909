import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { components } from '@/api/schema';

import { readBody, type Account } from './accounts';

type Schemas = components['schemas'];

/** Creates a meeting that starts in ten minutes, unless `fields` says otherwise. */
export function createMeeting({ api }: Account, fields: Partial<Schemas['MeetingCreate']> = {}) {
  const startsAt = new Date(Date.now() + 10 * 60_000).toISOString();
  const body = { title: 'Board meeting', startsAt, durationMin: 60, ...fields };
  return readBody(api.POST('/meetings', { body }));
}

/** Raises a task through a task note, and returns the task's id. */
export async function raiseTask({ api }: Account, meetingId: string, text: string) {
  const taskId = randomUUID();
  await api.PUT('/meetings/{meetingId}/notes/{noteId}', {
    params: { path: { meetingId, noteId: randomUUID() } },
    body: { kind: 'task', text, taskId, updatedAt: new Date().toISOString() },
  });
  return taskId;
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function selectMeetingAction(page: Page, name: string) {
  await pressButton(page, 'More actions');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
