import { createAccount } from '@/e2e/support/accounts';
import { expect, test } from '@/e2e/support/fixtures';
import {
  approveTv,
  expireCode,
  getFocusedControl,
  getPairingCode,
  getTodaysClass,
  openConnectTv,
  openTv,
  pressKeys,
  readPairingCode,
  skipToEndByRemote,
  submitCode,
  waitForPlayback,
} from '@/e2e/support/tv';
import { readVideoSeconds } from '@/e2e/support/video';

test('acceptance check 11: an expired code is refused and the TV stays signed out', async ({
  page: phone,
  t,
  signIn,
  openSecondDevice,
}) => {
  const { api } = await signIn();
  await openConnectTv(phone, t);
  const tv = await openSecondDevice();
  await tv.clock.install();
  await openTv(tv);
  const code = await readPairingCode(tv);
  await expireCode(code);

  await submitCode(phone, t, code);

  await expect(phone.getByText('Code not valid')).toBeVisible();
  await tv.clock.fastForward('10:00');
  await expect(getPairingCode(tv)).not.toHaveText(code);
  await expect(tv.getByRole('heading', { name: 'Sign in with your phone' })).toBeVisible();
  expect((await api.get('/devices')).data.items).toMatchObject([{ kind: 'mobile' }]);
});

test('a class started on the phone is resumed and finished on a paired TV', async ({
  page: phone,
  t,
  signIn,
  openSecondDevice,
}) => {
  const account = await signIn();
  const { title } = await getTodaysClass(account);
  const tv = await openSecondDevice();
  await openTv(tv);
  await openConnectTv(phone, t);
  const code = await readPairingCode(tv);
  await submitCode(phone, t, ` ${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase());
  await expect(getFocusedControl(tv)).toContainText(title);
  await phone.getByRole('button', { name: 'Done' }).click();

  await phone.getByRole('tab', { name: 'Board' }).click();
  await phone.getByRole('button', { name: `Play ${title}` }).click();
  await waitForPlayback(phone);
  await phone.getByRole('button', { name: 'Forward 15 seconds' }).click({ clickCount: 8 });
  const positionSaved = phone.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && /playback-positions/.test(response.url()),
  );
  await phone.getByRole('button', { name: 'Pause' }).click();
  await positionSaved;
  const phonePosition = await readVideoSeconds(phone);
  expect(phonePosition).toBeGreaterThan(100);
  await phone.getByRole('button', { name: 'Minimise player' }).click();
  await phone.getByRole('button', { name: 'Close player' }).click();

  await pressKeys(tv, 'Enter');
  await waitForPlayback(tv);
  expect(Math.abs((await readVideoSeconds(tv)) - phonePosition)).toBeLessThan(10);
  await skipToEndByRemote(tv);
  await expect(tv.getByText(`${title} is done.`)).toBeVisible();
  await pressKeys(tv, 'Enter');
  await expect(tv.getByText('You’re done for today.')).toBeVisible();

  await expect.poll(async () => (await account.getSnapshot()).workoutLogs).toHaveLength(1);
  await phone.reload();
  await expect(phone.getByText('You’re done for today.')).toBeVisible();
});

test('pairing succeeds by polling when WebSockets are blocked', async ({ page: tv }) => {
  await tv.routeWebSocket(/\/tv\/pair\/events$/, (socket) => socket.close());
  await openTv(tv);
  await approveTv(tv, await createAccount());
  await expect(tv.getByRole('heading', { name: 'Your plan' })).toBeVisible();
});

test('a TV that is removed on the phone signs out and offers a new code', async ({
  page: phone,
  t,
  signIn,
  openSecondDevice,
}) => {
  await signIn();
  const tv = await openSecondDevice();
  await tv.clock.install();
  await openTv(tv);
  await openConnectTv(phone, t);
  await submitCode(phone, t, await readPairingCode(tv));
  await expect(tv.getByRole('heading', { name: 'Your plan' })).toBeVisible();

  await phone.getByRole('button', { name: 'See my devices' }).click();
  await phone.getByRole('button', { name: 'Remove Smart TV' }).click();
  await phone.getByRole('button', { name: 'Remove device' }).click();
  await expect(phone.getByText('Smart TV has been signed out.')).toBeVisible();
  await tv.clock.fastForward('00:30');

  await expect(tv.getByRole('heading', { name: 'This TV has been signed out' })).toBeVisible();
  await tv.keyboard.press('Enter');
  await expect(getPairingCode(tv)).toBeVisible();
});
