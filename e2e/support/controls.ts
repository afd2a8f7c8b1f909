import type { Page } from '@playwright/test';

// Earlier screens of the stack stay in the DOM; getByRole skips them because they are hidden.

// Among buttons of the same name, the last one is in the frontmost dialog.
export function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillFields(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export function openSettings(page: Page): Promise<void> {
  return page.getByRole('tab', { name: /Settings/ }).click();
}
