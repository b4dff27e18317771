import { expect, type Page } from '@playwright/test';
import axios from 'axios';
import type { TFunction } from 'i18next';

import { createAccount, type AccountOptions, type TestAccount } from '@/e2e/support/accounts';
import { API_URL, USES_RUNNING_SERVERS } from '@/e2e/support/addresses';
import type { DeviceList } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import { SKIP_SECONDS } from '@/lib/player/playback-state';

/** `npm run dev:tv` listens on port 8082. */
const DEV_TV_HOST = 'localhost:8082';
const TV_URL = USES_RUNNING_SERVERS ? `http://${DEV_TV_HOST}/` : `${API_URL}/tv/`;

export const FULL_HD = { width: 1920, height: 1080 };
export const HD = { width: 1280, height: 720 };

export async function openTv(tv: Page, viewport = HD) {
  // Disconnects Metro's live reload, so that saving a file cannot restart a running test.
  await tv.routeWebSocket(
    (url) => url.host === DEV_TV_HOST,
    () => {},
  );
  await tv.setViewportSize(viewport);
  await tv.goto(TV_URL);
}

export function getPairingCode(tv: Page) {
  return tv.getByRole('img', { name: /:( \w){6}$/ });
}

export async function readPairingCode(tv: Page) {
  return (await getPairingCode(tv).textContent())!;
}

/** Returns the control that has the focus. */
export function getFocusedControl(tv: Page) {
  return tv.locator('[data-focused]:focus');
}

/** Approves the TV's code through the API, and waits for the first screen with a control. */
export async function approveTv(tv: Page, account: TestAccount) {
  await account.api.post('/tv/pair/approve', { code: await readPairingCode(tv) });
  await expect(getFocusedControl(tv)).toBeVisible();
}

export async function openPairedTv(tv: Page, options?: AccountOptions, viewport = HD) {
  const account = await createAccount(options);
  await openTv(tv, viewport);
  await approveTv(tv, account);
  return account;
}

/** After each key, waits until a control has the focus and is entirely on the screen. */
export async function pressKeys(tv: Page, ...keys: string[]) {
  for (const key of keys) {
    await tv.keyboard.press(key);
    await expect(getFocusedControl(tv)).toBeInViewport({ ratio: 0.99 });
  }
}

export async function expireCode(code: string) {
  await axios.post(`${API_URL}/dev/tv-codes/${code}/expire`);
}

export async function revokeTv({ api }: TestAccount) {
  const { data } = await api.get<DeviceList>('/devices');
  await api.delete(`/devices/${data.items.find(({ kind }) => kind === 'tv')!.id}`);
}

export async function getTodaysClass(account: TestAccount) {
  const { plan, classes } = await account.getSnapshot();
  const session = plan!.sessions.find(({ scheduledDate }) => scheduledDate === getToday());
  return classes.find(({ id }) => id === session!.classId)!;
}

export async function savePosition({ api }: TestAccount, classId: number, positionSeconds: number) {
  const updatedAt = new Date().toISOString();
  await api.put(`/playback-positions/${classId}`, { positionSeconds, updatedAt });
}

export async function waitForPlayback(page: Page) {
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && !video.paused && video.readyState >= video.HAVE_FUTURE_DATA;
  });
}

/** Presses the right arrow once for each step that remains of the video. */
export async function skipToEndByRemote(tv: Page) {
  const remainingSeconds = await tv
    .locator('video')
    .evaluate((video: HTMLVideoElement) => video.duration - video.currentTime);
  for (let seconds = 0; seconds < remainingSeconds; seconds += SKIP_SECONDS) {
    await tv.keyboard.press('ArrowRight');
  }
}

/** Presses a key that only a TV's remote control has. */
export async function pressKeyCode(tv: Page, keyCode: number) {
  await tv.locator('body').dispatchEvent('keydown', { keyCode });
}

export async function openConnectTv(phone: Page, t: TFunction) {
  await phone.getByRole('tab', { name: t('common.tabs.Profile') }).click();
  await phone.getByRole('button', { name: t('profile.connectTv') }).click();
}

/** Enters and confirms `code` on the phone's Connect TV screen. */
export async function submitCode(phone: Page, t: TFunction, code: string) {
  await phone.getByRole('textbox', { name: t('pairing.codeLabel') }).fill(code);
  await phone.getByRole('button', { name: t('pairing.title') }).click();
  await phone.getByRole('button', { name: t('pairing.confirm') }).click();
}
