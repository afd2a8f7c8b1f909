import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { millisecondsInDay } from 'date-fns/constants';

import type { Schemas } from '@/api/types';

import { signIn, type Account } from './accounts';
import { clickButton } from './controls';

export type TaskValues = Partial<Schemas['TaskCreate']>;

/** Returns the date `dayCount` days from today in the test organizations' time zone. */
export function getRelativeDate(dayCount: number): string {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: 'Europe/London' });
  return new Date(Date.parse(today) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Creates a stand-alone task and resolves with the options that address it in the API. */
export async function createTask(creator: Account, values: TaskValues) {
  const taskOptions = { params: { path: { taskId: randomUUID() } } };
  await creator.api.PUT('/tasks/{taskId}', {
    ...taskOptions,
    body: {
      title: 'Book the hall',
      organizationId: creator.user.organization.id,
      updatedAt: new Date().toISOString(),
      ...values,
    },
  });
  return taskOptions;
}

export async function openTasksTab(page: Page, account: Account): Promise<void> {
  await signIn(page, account);
  await page.getByRole('tab', { name: /^Tasks/ }).click();
}

export async function openTask(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export async function selectFilter(page: Page, chip: string, option: string): Promise<void> {
  await clickButton(page, chip);
  await page.getByRole('radio', { name: option }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
