import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { playForSeconds, renderLauncher, startPlayback } from '@/__tests__/player/render-player';
import { apiMock, mockSnapshot, SYNC_URL } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { activePlayers } from '@/__tests__/support/expo-video-mock';
import { pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass, storeReadyDownload } from '@/__tests__/support/playback';

const expiredSnapshot = buildSnapshot({ entitlement: buildEntitlement({ status: 'expired' }) });

/** Renders with a ready download, `dayCount` days after the last entitlement check. */
async function renderAfterOfflineDays(dayCount) {
  const result = await renderLauncher({
    services: { downloadStorage: await storeReadyDownload() },
  });
  apiMock.onGet(SYNC_URL).timeout();
  jest.setSystemTime(addDays(Date.now(), dayCount));
  return result;
}

describe('the 7-day rule', () => {
  it('plays a download 2 days after the last check, although the refresh times out', async () => {
    const { account } = await renderAfterOfflineDays(2);
    await act(async () => account.syncLoop.syncInBackground());
    expect((await startPlayback()).playing).toBe(true);
  });

  it('asks the user to connect, not to buy, after 8 days', async () => {
    const { onNavigate } = await renderAfterOfflineDays(8);
    await pressButton('Start class');
    expect(screen.getByText('Go online to keep watching')).toBeOnTheScreen();
    expect(onNavigate).not.toHaveBeenCalled();
    expect(activePlayers.size).toBe(0);
  });

  it('plays after 8 days if the server confirms the entitlement', async () => {
    await renderAfterOfflineDays(8);
    mockSnapshot(buildSnapshot());
    expect((await startPlayback()).playing).toBe(true);
  });

  it('opens the Paywall after 8 days if the server answers "expired"', async () => {
    const { onNavigate } = await renderAfterOfflineDays(8);
    mockSnapshot(expiredSnapshot);
    await pressButton('Start class');
    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
  });
});

describe('an expired entitlement', () => {
  it('opens the Paywall at once, even for a download', async () => {
    const services = { downloadStorage: await storeReadyDownload() };
    const { onNavigate } = await renderLauncher({ snapshot: expiredSnapshot, services });
    await pressButton('Start class');
    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
    expect(activePlayers.size).toBe(0);
  });

  it('is discovered when the server withholds the video', async () => {
    mockPlayableClass({ videoUrl: null });
    const { onNavigate, getMemberData } = await renderLauncher();
    mockSnapshot(expiredSnapshot);
    await pressButton('Start class');
    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
    expect(getMemberData().entitlement.status).toBe('expired');
  });

  it('lets a class in progress finish', async () => {
    mockPlayableClass();
    const { account, getMemberData } = await renderLauncher();
    await startPlayback();
    mockSnapshot(expiredSnapshot);
    await act(account.syncLoop.syncNow);

    await pressButton('Minimise player');
    await pressButton('Start class');
    await playForSeconds(1800);

    expect(screen.getByText('Deep Core Pilates is done.')).toBeOnTheScreen();
    expect(getMemberData().workoutLogs).toHaveLength(1);
  });
});

describe('a preview that has ended', () => {
  let result;
  let player;

  beforeEach(async () => {
    mockPlayableClass({ videoUrl: null });
    result = await renderLauncher({ snapshot: expiredSnapshot });
    player = await startPlayback('Start preview', 30);
    await playForSeconds(30);
  });

  it('has recorded nothing', () => {
    expect(result.account.memberStore.getState().outbox).toEqual([]);
  });

  it('offers to join', async () => {
    await pressButton('See memberships');
    expect(result.onNavigate).toHaveBeenCalledWith('Paywall', undefined);
  });

  it('can be watched again', async () => {
    await pressButton('Watch again');
    expect(player).toMatchObject({ currentTime: 0, playing: true });
  });
});
