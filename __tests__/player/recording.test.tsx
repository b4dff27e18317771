import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { playForSeconds, renderLauncher, startPlayback } from '@/__tests__/player/render-player';
import { apiMock, listRequestBodies, mockSnapshot } from '@/__tests__/support/api-mock';
import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton, pressButtons, pressControl } from '@/__tests__/support/interactions';
import { mockPlayableClass, mockPositionUpload } from '@/__tests__/support/playback';
import { TODAY } from '@/__tests__/support/render-screen';

const plan = buildPlan([buildSession('monday', TODAY), buildSession('friday', '2027-01-15')]);

async function renderWithPosition(positionSeconds = 0) {
  const playbackPositions = [{ classId: 1, positionSeconds, updatedAt: '2027-01-10T12:00:00Z' }];
  const result = await renderLauncher({ snapshot: buildSnapshot({ plan, playbackPositions }) });
  return {
    ...result,
    getSavedSeconds: () => result.getMemberData().playbackPositions[0].positionSeconds,
    getSessionStatuses: () =>
      Object.fromEntries(
        result.getMemberData().plan.sessions.map(({ id, status }) => [id, status]),
      ),
  };
}

beforeEach(() => {
  focusManager.setFocused(true);
  mockPlayableClass();
});

describe('completion', () => {
  it('logs nothing before 90% of the media’s own duration', async () => {
    const { getMemberData } = await renderWithPosition();
    await startPlayback('Start class', 2000);
    await playForSeconds(1799);
    expect(getMemberData().workoutLogs).toEqual([]);
  });

  it('completes today’s session at 90%', async () => {
    const { getSessionStatuses } = await renderWithPosition(1600);
    await startPlayback();
    await playForSeconds(20);
    expect(getSessionStatuses()).toEqual({ monday: 'done', friday: 'pending' });
  });

  it('does not interrupt the video at 90%', async () => {
    await renderWithPosition(1600);
    const player = await startPlayback();
    await playForSeconds(20);
    expect(player).toMatchObject({ playing: true, isReleased: false });
  });

  it('completes the session that the class was started from', async () => {
    const { getSessionStatuses } = await renderWithPosition(1600);
    await startPlayback('Start session');
    await playForSeconds(20);
    expect(getSessionStatuses()).toEqual({ monday: 'pending', friday: 'done' });
  });

  it('logs once when the user passes 90% twice and reaches the end', async () => {
    const { getMemberData } = await renderWithPosition(1600);
    await startPlayback();
    await playForSeconds(25);
    await pressButton('Back 15 seconds');
    await playForSeconds(200);
    expect(getMemberData().workoutLogs).toHaveLength(1);
  });

  it('counts only played time as watched', async () => {
    const { getMemberData } = await renderWithPosition();
    await startPlayback();
    await playForSeconds(40);
    await pressButton(/Cool-down/);
    await playForSeconds(120);
    expect(getMemberData().workoutLogs[0].secondsWatched).toBe(160);
  });

  it('shows the progress and next session when the class ends', async () => {
    await renderWithPosition(1600);
    await startPlayback();
    await playForSeconds(200);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText(/Up next · Fri,? 15 Jan/)).toBeOnTheScreen();
  });

  it('shows the summary of a class that ended in the background once the user returns', async () => {
    await renderWithPosition(1600);
    const player = await startPlayback();
    await act(async () => focusManager.setFocused(false));
    await playForSeconds(200);
    expect(player.isReleased).toBe(false);
    await act(async () => focusManager.setFocused(true));
    expect(screen.getByText('Lovely work, Hannah')).toBeOnTheScreen();
  });

  it('asks for the mood when the user finishes early', async () => {
    const { getMemberData } = await renderWithPosition(1600);
    await startPlayback();
    await playForSeconds(20);
    await pressButton('Finish class');
    await pressControl('radio', 'Great');
    expect(getMemberData().mood).toMatchObject([{ date: TODAY, score: 5 }]);
  });
});

describe('saved position', () => {
  it('is where the class resumes', async () => {
    await renderWithPosition(300);
    expect((await startPlayback()).currentTime).toBe(300);
  });

  it('is ignored if it lies past the end of the media', async () => {
    await renderWithPosition(1500);
    expect((await startPlayback('Start class', 1200)).currentTime).toBe(0);
  });

  it('is saved after every 30 seconds of playback', async () => {
    const { getSavedSeconds } = await renderWithPosition();
    await startPlayback();
    await playForSeconds(75);
    expect(getSavedSeconds()).toBe(60);
  });

  it('is saved on pause', async () => {
    const { getSavedSeconds } = await renderWithPosition();
    await startPlayback();
    await playForSeconds(12);
    await pressButton('Pause');
    expect(getSavedSeconds()).toBe(12);
  });

  it('is saved when the app goes to the background', async () => {
    const { getSavedSeconds } = await renderWithPosition();
    await startPlayback();
    await playForSeconds(12);
    await act(async () => focusManager.setFocused(false));
    expect(getSavedSeconds()).toBe(12);
  });

  it.each(['Close player', 'Start another class'])('is saved after "%s"', async (name) => {
    const { getSavedSeconds } = await renderWithPosition();
    await startPlayback();
    await playForSeconds(12);
    await pressButton('Minimise player');
    await pressButton(name);
    expect(getSavedSeconds()).toBe(12);
  });

  it('is not written when nothing was played', async () => {
    const { account } = await renderWithPosition(300);
    await startPlayback();
    await pressButton('Pause');
    expect(account.memberStore.getState().outbox).toEqual([]);
  });

  it('returns to the start once the class is completed', async () => {
    const { getSavedSeconds } = await renderWithPosition(1600);
    await startPlayback();
    await playForSeconds(60);
    await pressButton('Pause');
    expect(getSavedSeconds()).toBe(0);
  });

  describe('after the user plays offline from 05:00 to 22:00', () => {
    let account;

    beforeEach(async () => {
      ({ account } = await renderWithPosition(300));
      apiMock.onPut('/playback-positions/1').networkError();
      await startPlayback();
      await playForSeconds(17 * 60);
      await pressButtons('Minimise player', 'Close player');
    });

    it('is 22:00 on the device', async () => {
      expect((await startPlayback()).currentTime).toBe(22 * 60);
    });

    it('is uploaded once, as 22:00', async () => {
      apiMock.resetHistory();
      mockPositionUpload();
      await act(account.syncLoop.syncNow);
      expect(listRequestBodies('put', '/playback-positions')).toMatchObject([
        { positionSeconds: 22 * 60 },
      ]);
    });
  });
});

describe('a class that is left in the mini player', () => {
  it('is logged again when the user plays it again after its end', async () => {
    const { getMemberData } = await renderWithPosition(1600);
    await startPlayback();
    await pressButton('Minimise player');
    await playForSeconds(200);
    await pressButton('Play');
    await playForSeconds(1700);
    expect(getMemberData().workoutLogs).toHaveLength(2);
  });

  it('resumes at the position that another device reached', async () => {
    const { account } = await renderWithPosition(300);
    const player = await startPlayback();
    await pressButton('Minimise player');
    await pressButton('Pause');
    const playbackPositions = [
      { classId: 1, positionSeconds: 1320, updatedAt: '2027-01-11T12:00:00Z' },
    ];
    mockSnapshot(buildSnapshot({ plan, playbackPositions }));
    await act(account.syncLoop.syncNow);
    await pressButton('Start class');
    expect(player.currentTime).toBe(1320);
  });
});
