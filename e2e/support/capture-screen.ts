import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@dev/scripts/paths';

import { expectAccessible } from './accessibility';
import { expect } from './fixtures';
import { updatePreferences } from './preview-stores';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

const NARROW_VIEWPORT = { width: 320, height: 640 };
const MAX_SETTLE_ATTEMPT_COUNT = 8;
const SETTLE_INTERVAL_MS = 100;

/** Saves the page once two consecutive frames are equal, since JavaScript drives the animations. */
async function saveScreenshot(page: Page, variant: string, name: string): Promise<void> {
  const filePath = path.join(SCREENSHOT_DIRECTORY, variant, `${name}.png`);
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}

async function captureNarrowVariant(page: Page, name: string): Promise<void> {
  const viewport = page.viewportSize();
  const preferences = await updatePreferences(page, { language: 'fr', textSize: 'largest' });
  await page.setViewportSize(NARROW_VIEWPORT);
  await saveScreenshot(page, 'narrow', name);
  if (viewport) await page.setViewportSize(viewport);
  await updatePreferences(page, preferences);
}

/**
 * Writes screenshots/<variant>/<name>.png in the dark and light themes, and runs axe on each.
 * SCREENSHOT_NARROW=1 adds the app in French, 320 px wide, with the largest text size.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, colorScheme, name);
    await expectAccessible(page, `${colorScheme}/${name}`);
  }
  // Pages that the server renders, such as emails, have no preferences.
  const isApp = await page.evaluate(() => 'minutebookStores' in window);
  if (process.env.SCREENSHOT_NARROW && isApp) await captureNarrowVariant(page, name);
}

/** `captureScreen`, once `text` is visible. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}
