import type { Page } from '@playwright/test';

import { clickButton } from './controls';

/** Picks a file on the Files segment. */
export async function addFile(page: Page, name: string, content: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, /Add a file/);
  await (await fileChooser).setFiles({ name, mimeType: 'application/pdf', buffer: content });
}

export async function openFiles(page: Page, meetingTitle: string): Promise<void> {
  await page.getByRole('button', { name: meetingTitle }).first().click();
  await page.getByRole('tab', { name: /Files/ }).click();
}
