import type { Page, Route } from '@playwright/test';

/**
 * Leaves the requests to `url` unanswered. The returned function sends them on, which keeps their
 * timeout toast out of later screenshots.
 */
export async function holdRequests(page: Page, url: string | RegExp) {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await page.route(url, (route) => (isHolding ? void heldRoutes.push(route) : route.fallback()));
  return async () => {
    isHolding = false;
    await Promise.allSettled(heldRoutes.map((route) => route.fallback()));
  };
}
