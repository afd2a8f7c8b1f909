import type { Page } from '@playwright/test';

import { signIn, type Account } from './accounts';

export async function openTasksTab(page: Page, account: Account): Promise<void> {
  await signIn(page, account);
  await page.getByRole('tab', { name: /^Tasks/ }).click();
}

export async function openTask(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export async function selectFilter(page: Page, chip: string, option: string): Promise<void> {
  await page.getByRole('button', { name: chip, exact: true }).click();
  await page.getByRole('radio', { name: option }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}
