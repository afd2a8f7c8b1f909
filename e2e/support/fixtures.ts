import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { getTestEnvironment } from './test-environment';

/** The status bar and the home indicator of a 390 × 844 phone. */
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export async function emulateSafeArea(page: Page, insets = SAFE_AREA_INSETS): Promise<Page> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}

/** Runs `useContext`, then fails the test if a page of `context` threw an uncaught error. */
async function expectNoPageErrors(context: BrowserContext, useContext: () => Promise<void>) {
  const pageErrors: string[] = [];
  context.on('weberror', (webError) => {
    pageErrors.push(webError.error().stack || webError.error().message);
  });
  await useContext();
  expect(pageErrors, 'Uncaught errors in the page').toEqual([]);
}

export const test = base.extend<{ secondPage: Page }>({
  baseURL: ({}, use) => use(getTestEnvironment().appUrl),

  context: ({ context }, use) => expectNoPageErrors(context, () => use(context)),

  page: async ({ page }, use) => use(await emulateSafeArea(page)),

  /** Another device: it shares no storage or connection state with `page`. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    const page = await emulateSafeArea(await context.newPage());
    await expectNoPageErrors(context, () => use(page));
    await context.close();
  },
});

export { expect };
