import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import { PREVIEW_DIRECTORY } from './preview-build';

const APP_FILE_PATH = /^\/($|_expo\/|assets\/)/;

const initScripts = new WeakMap<Page, { dispose(): Promise<void> }>();

function isAppFile(url: URL): boolean {
  return APP_FILE_PATH.test(url.pathname);
}

function serveAppFile(route: Route): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const relativePath = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(PREVIEW_DIRECTORY, relativePath) });
}

/** Disconnects the browser. `page.reload()` still starts the app, as a phone has its bundle. */
export async function goOffline(page: Page): Promise<void> {
  // After a reload Chromium still blocks requests, but resets `navigator.onLine` to true.
  const initScript = await page.addInitScript(
    "Object.defineProperty(navigator, 'onLine', { value: false, configurable: true })",
  );
  initScripts.set(page, initScript);
  await page.context().route(isAppFile, serveAppFile);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
  await page.context().unroute(isAppFile, serveAppFile);
  await initScripts.get(page)?.dispose();
  // NetInfo reads `navigator.onLine` when `navigator.connection` changes.
  await page.evaluate(
    "delete navigator.onLine; navigator.connection.dispatchEvent(new Event('change'))",
  );
}
