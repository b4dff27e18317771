import { expect, test } from '@/e2e/support/fixtures';
import {
  getFocusedControl,
  getPairingCode,
  openPairedTv,
  pressKeyCode,
  pressKeys,
  waitForPlayback,
} from '@/e2e/support/tv';
import { readVideoSeconds } from '@/e2e/support/video';

const KEY_CODES = { tizenBack: 10009, webOsBack: 461, play: 415, pause: 19, fastForward: 417 };
const GRID_COLUMN_COUNT = 3;

test('Back returns to the same card, on a later page of a discipline', async ({ page: tv }) => {
  const { api } = await openPairedTv(tv);
  const { data } = await api.get('/classes?discipline=yoga&limit=40');
  const targetIndex = 12 * GRID_COLUMN_COUNT + 1;
  const expectedTitle = data.items[targetIndex].title;
  await pressKeys(tv, 'ArrowUp', 'ArrowRight', 'Enter', 'ArrowDown', 'ArrowDown');
  await expect(tv.getByText(data.items[0].title).first()).toBeVisible();

  await pressKeys(tv, 'Enter', 'ArrowRight');
  for (let index = GRID_COLUMN_COUNT + 1; index <= targetIndex; index += GRID_COLUMN_COUNT) {
    await expect(tv.getByText(data.items[index].title).first()).toBeAttached();
    await pressKeys(tv, 'ArrowDown');
  }
  await pressKeys(tv, 'Enter');
  await expect(tv.getByRole('heading', { name: expectedTitle })).toBeVisible();
  await pressKeyCode(tv, KEY_CODES.webOsBack);

  await expect(getFocusedControl(tv)).toContainText(expectedTitle);
  await expect(getFocusedControl(tv)).toBeInViewport({ ratio: 0.99 });
});

test('the focus stays on the Board when its card leaves the favourites', async ({ page: tv }) => {
  await openPairedTv(tv, { scenario: 'weekFour' });
  const favourites = tv.getByRole('group', { name: 'Favourites' }).getByRole('button');
  await pressKeys(tv, 'ArrowDown', 'ArrowRight', 'Enter', 'ArrowRight', 'Enter', 'Backspace');
  await expect(favourites).toHaveCount(3);
  await expect(favourites.first()).toBeFocused();
});

test('the media keys control a class', async ({ page: tv }) => {
  await openPairedTv(tv);
  await pressKeys(tv, 'Enter');
  await waitForPlayback(tv);

  await pressKeyCode(tv, KEY_CODES.pause);
  await expect(tv.locator('video')).toHaveJSProperty('paused', true);
  const pausedPosition = await readVideoSeconds(tv);
  await pressKeyCode(tv, KEY_CODES.fastForward);
  expect(await readVideoSeconds(tv)).toBeGreaterThan(pausedPosition + 10);
  await pressKeyCode(tv, KEY_CODES.play);
  await waitForPlayback(tv);

  await pressKeyCode(tv, KEY_CODES.tizenBack);
  await expect(tv.getByRole('heading', { name: 'Continue watching' })).toBeVisible();
});

test('a locked class starts as soon as the user subscribes', async ({ page: tv }) => {
  const { api } = await openPairedTv(tv, { entitlementStatus: 'none' });
  await pressKeys(tv, 'Enter');
  await expect(tv.getByRole('heading', { name: 'Join Ritma to play this class' })).toBeVisible();
  await api.put('/dev/entitlement', { status: 'trial' });
  await expect(tv.locator('video')).toHaveJSProperty('paused', false);
});

test('Explore recovers from a lost connection with the focus on a class', async ({
  page: tv,
  context,
}) => {
  await openPairedTv(tv);
  await context.setOffline(true);
  await pressKeys(tv, 'ArrowUp', 'ArrowRight', 'ArrowDown');
  await expect(tv.getByText('We couldn’t load classes')).toBeVisible();
  await pressKeys(tv, 'ArrowRight', 'Enter');
  await expect(getFocusedControl(tv)).toHaveAccessibleName('Try again');
  await context.setOffline(false);
  await expect(getFocusedControl(tv)).toContainText(/\d+ min/);
});

test('signing out on the TV removes it from the device list', async ({ page: tv }) => {
  const { api } = await openPairedTv(tv);
  await pressKeys(tv, 'ArrowUp', 'ArrowRight', 'ArrowRight', 'ArrowDown', 'ArrowRight', 'Enter');
  await pressKeys(tv, 'ArrowLeft');
  await tv.keyboard.press('Enter');
  await expect(getPairingCode(tv)).toBeVisible();
  await expect
    .poll(async () => (await api.get('/devices')).data.items)
    .toMatchObject([{ kind: 'mobile' }]);
});

test('screens open without the built-ins that Chromium 94 lacks', async ({ page: tv }) => {
  await tv.addInitScript(`
    delete Array.prototype.findLast;
    delete Array.prototype.findLastIndex;
    delete Array.prototype.toSorted;
    delete window.structuredClone;
  `);
  await openPairedTv(tv);
  await pressKeys(tv, 'Enter');
  await waitForPlayback(tv);
  await pressKeys(tv, 'Escape');
  await expect(tv.getByRole('heading', { name: 'Your plan' })).toBeVisible();
});
