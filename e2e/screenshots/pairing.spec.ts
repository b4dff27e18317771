import { randomUUID } from 'node:crypto';

import { failRequests } from '@/e2e/support/network';
import { test } from '@/e2e/support/screenshot-fixtures';
import { openConnectTv, submitCode } from '@/e2e/support/tv';
import type { TvPairing } from '@/lib/api/generated';

const UNKNOWN_CODE = 'K7M4QZ';

test('connect TV', async ({ page, t, signIn, captureScreen }) => {
  const { api } = await signIn();
  await openConnectTv(page, t);
  const codeField = page.getByRole('textbox', { name: t('pairing.codeLabel') });
  await codeField.fill('k7m');
  await captureScreen('connect-tv');

  await codeField.fill(UNKNOWN_CODE);
  await codeField.press('Enter');
  await page.getByText(t('pairing.confirmTitle')).waitFor();
  await captureScreen('connect-tv-confirmation');
  await page.getByRole('button', { name: t('pairing.confirm') }).click();
  await page.getByText(t('pairing.invalid')).waitFor();
  await captureScreen('connect-tv-invalid');

  await failRequests(page, '/tv/pair');
  await submitCode(page, t, UNKNOWN_CODE);
  await page.getByText(t('pairing.failed')).waitFor();
  await captureScreen('connect-tv-offline');
  await page.unrouteAll();

  const { data: pairing } = await api.post<TvPairing>('/tv/pair', { tvDeviceId: randomUUID() });
  await submitCode(page, t, pairing.code);
  await page.getByText(t('pairing.connected')).waitFor();
  await captureScreen('connect-tv-connected');
});

test('locked code entry', async ({ page, t, signIn, captureScreen }) => {
  const { api } = await signIn();
  for (let attempt = 1; attempt < 5; attempt += 1) {
    await api.post('/tv/pair/approve', { code: UNKNOWN_CODE }, { validateStatus: null });
  }
  await openConnectTv(page, t);
  await submitCode(page, t, UNKNOWN_CODE);
  await page.getByText(t('pairing.locked')).waitFor();
  await captureScreen('connect-tv-locked');
});
