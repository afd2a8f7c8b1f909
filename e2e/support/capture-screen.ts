import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '@dev/scripts/paths';

import { expectAccessible } from './accessibility';
import { emulateSafeArea, expect } from './fixtures';
import { waitForEmail } from './inbox';
import { updatePreferences } from './preview-stores';

export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');

// In a browser, the safe area library measures the window again only when the insets change.
const DEVICES = {
  narrow: { viewport: { width: 320, height: 640 }, insets: { top: 44, bottom: 34 } },
  wide: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const NARROW_PREFERENCES = { language: 'fr', textSize: 'largest' } as const;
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

async function saveResizedScreenshot(page: Page, variant: keyof typeof DEVICES, name: string) {
  const viewport = page.viewportSize();
  await page.setViewportSize(DEVICES[variant].viewport);
  await emulateSafeArea(page, DEVICES[variant].insets);
  await saveScreenshot(page, variant, name);
  if (viewport) await page.setViewportSize(viewport);
  await emulateSafeArea(page);
}

async function captureNarrowVariant(page: Page, name: string): Promise<void> {
  // Pages that the server renders, such as emails, have no preferences.
  const isApp = await page.evaluate(() => 'minutebookStores' in window);
  const preferences = isApp && (await updatePreferences(page, NARROW_PREFERENCES));
  await saveResizedScreenshot(page, 'narrow', name);
  if (preferences) await updatePreferences(page, preferences);
}

/**
 * Writes screenshots/<variant>/<name>.png in the dark and light themes, and runs axe on each.
 * SCREENSHOT_NARROW=1 adds a 320 px viewport, with the app in French at the largest text size.
 * SCREENSHOT_WIDE=1 adds a large phone and a tablet.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, colorScheme, name);
    await expectAccessible(page, `${colorScheme}/${name}`);
  }
  if (process.env.SCREENSHOT_NARROW) await captureNarrowVariant(page, name);
  if (process.env.SCREENSHOT_WIDE) {
    await saveResizedScreenshot(page, 'wide', name);
    await saveResizedScreenshot(page, 'tablet', name);
  }
}

/** `captureScreen`, once `text` is visible. */
export async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

/** Replaces the page with the newest email to `address` that matches `subject`, and captures it. */
export async function captureEmail(page: Page, address: string, subject: RegExp, name: string) {
  const { html } = await waitForEmail(address, subject);
  // A server page's Content-Security-Policy would block the email's inline styles.
  await page.goto('about:blank');
  await page.setContent(html);
  await captureScreen(page, name);
}
