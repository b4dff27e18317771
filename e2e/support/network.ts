import type { Page } from '@playwright/test';

import { API_URL, APP_URL } from '@/e2e/support/addresses';

/** Airplane mode. The app's own files still load, as on a phone, so a reload is a restart. */
export async function goOffline(page: Page) {
  // A page that a route served has no IP address, so it needs this to reach the API on loopback.
  await page.context().grantPermissions(['local-network-access']);
  await page.route(`${APP_URL}/**`, async (route) => {
    const response = await fetch(route.request().url());
    const contentType = response.headers.get('Content-Type') ?? undefined;
    await route.fulfill({ contentType, body: Buffer.from(await response.arrayBuffer()) });
  });
  await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  await page.context().setOffline(true);
}

export async function goOnline(page: Page) {
  await page.unrouteAll({ behavior: 'wait' });
  await page.context().setOffline(false);
}

function matchApiPath(pathPrefix: string) {
  return (url: URL) => url.origin === API_URL && url.pathname.startsWith(pathPrefix);
}

/** Makes the API accept requests under `pathPrefix` and never answer them. */
export async function stallRequests(page: Page, pathPrefix: string) {
  await page.route(matchApiPath(pathPrefix), () => {});
}

export async function failRequests(page: Page, pathPrefix: string) {
  await page.route(matchApiPath(pathPrefix), (route) => route.abort());
}
