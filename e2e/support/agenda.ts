import type { Page } from '@playwright/test';

import { signIn, type Account } from './accounts';
import { expect } from './fixtures';

export async function openAgenda(page: Page, account: Account, title = 'Board meeting') {
  await signIn(page, account);
  await page.getByRole('button', { name: title }).first().click();
  await expect(page.getByRole('tab', { name: /Agenda/ })).toBeVisible();
}

export async function openTemplates(page: Page, account: Account) {
  await signIn(page, account);
  await page.getByRole('tab', { name: /Templates/ }).click();
}

/** Types each line and Return without clicking again, so it relies on the row keeping the focus. */
export async function typeEntries(page: Page, label: string, lines: string[]) {
  await page.getByRole('textbox', { name: label }).click();
  for (const line of lines) {
    await page.keyboard.insertText(line);
    await page.keyboard.press('Enter');
  }
}

export function getItemTitles(page: Page) {
  return page.getByText(/^\d+\. /).filter({ visible: true });
}
