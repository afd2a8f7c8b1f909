import type { Page, Route } from '@playwright/test';

const APP_FILE_PATH = /^\/($|_expo\/|assets\/|favicon)/;

function isAppFile(url: URL): boolean {
  return APP_FILE_PATH.test(url.pathname);
}

/** `route.fetch` runs outside the browser, so offline emulation does not apply to it. */
async function serveAppFile(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

/** Disconnects the browser. `page.reload()` still starts the app, as a phone has its bundle. */
export async function goOffline(page: Page): Promise<void> {
  await page.context().route(isAppFile, serveAppFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(isAppFile, serveAppFile);
}
