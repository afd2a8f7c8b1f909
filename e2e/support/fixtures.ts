import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { getTestEnvironment } from './test-environment';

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

  /** Another device: it shares no storage or connection state with `page`. */
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await expectNoPageErrors(context, () => use(page));
    await context.close();
  },
});

export { expect };
