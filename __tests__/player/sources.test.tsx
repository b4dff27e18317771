import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { playForSeconds, renderLauncher, startPlayback } from '@/__tests__/player/render-player';
import { apiMock } from '@/__tests__/support/api-mock';
import { buildPlan, buildSession, buildSnapshot } from '@/__tests__/support/builders';
import { getActivePlayer } from '@/__tests__/support/expo-video-mock';
import { advanceTime, pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass, storeReadyDownload } from '@/__tests__/support/playback';
import { createPendingPromise } from '@/__tests__/support/promises';
import { TODAY } from '@/__tests__/support/render-screen';
import { BUFFERING_TIMEOUT_MS } from '@/lib/player/playback-controller';

const streamUrl = 'https://api.test/1.m3u8';

describe('choice of source', () => {
  beforeEach(() => void mockPlayableClass({ streamUrl }));

  it('prefers the stream to the MP4', async () => {
    await renderLauncher();
    expect((await startPlayback()).uri).toBe(streamUrl);
  });

  it('falls back to the MP4 when the stream does not start', async () => {
    await renderLauncher();
    await pressButton('Start class');
    act(() => getActivePlayer().simulateError());
    expect(getActivePlayer().uri).toBe('https://api.test/1.mp4');
  });

  it('plays a ready download, with its chapters, while the API never replies', async () => {
    apiMock.onGet('/classes/1').reply(createPendingPromise);
    await renderLauncher({ services: { downloadStorage: await storeReadyDownload() } });
    expect((await startPlayback()).uri).toBe('file:///container/hannah/1.mp4');
    expect(screen.getByText('Chapter 1 of 3')).toBeOnTheScreen();
  });

  it('finds a download after the app’s container has moved', async () => {
    const downloadStorage = await storeReadyDownload();
    downloadStorage.device.containerUri = 'file:///moved';
    await renderLauncher({ services: { downloadStorage } });
    expect((await startPlayback()).uri).toBe('file:///moved/hannah/1.mp4');
  });

  it('streams when a download’s file has disappeared', async () => {
    const downloadStorage = await storeReadyDownload();
    await renderLauncher({ services: { downloadStorage } });
    downloadStorage.localPaths.clear();
    expect((await startPlayback()).uri).toBe(streamUrl);
  });
});

describe('a stream that fails at 11:00 of 30:00', () => {
  let getMemberData;

  beforeEach(async () => {
    mockPlayableClass();
    const snapshot = buildSnapshot({ plan: buildPlan([buildSession('monday', TODAY)]) });
    ({ getMemberData } = await renderLauncher({ snapshot }));
    const player = await startPlayback();
    await playForSeconds(660);
    await act(async () => player.simulateError());
  });

  it('leaves the session pending', () => {
    expect(getMemberData().plan.sessions[0].status).toBe('pending');
  });

  it('saves the position', () => {
    expect(getMemberData().playbackPositions[0].positionSeconds).toBe(660);
  });

  it('resumes at 11:00 from a new URL on retry', async () => {
    const { videoUrl } = mockPlayableClass({ videoUrl: 'https://api.test/renewed.mp4' });
    const player = await startPlayback('Try again');
    expect(player).toMatchObject({ uri: videoUrl, currentTime: 660, playing: true });
  });

  it('resumes on retry when the URL has not changed', async () => {
    expect(await startPlayback('Try again')).toMatchObject({ currentTime: 660, playing: true });
  });
});

it('reports a stream that never stops buffering', async () => {
  mockPlayableClass();
  await renderLauncher();
  const player = await startPlayback();
  act(() => player.simulateBuffering());
  await advanceTime(BUFFERING_TIMEOUT_MS);
  expect(screen.getByText('We couldn’t play this class')).toBeOnTheScreen();
});

it('shows the server’s message for a class that was withdrawn', async () => {
  apiMock.onGet('/classes/1').reply(404, { code: 'notFound', message: 'This class is gone.' });
  await renderLauncher();
  await pressButton('Start class');
  expect(screen.getByText('This class is gone.')).toBeOnTheScreen();
});

it('points to Downloads when the user is offline', async () => {
  onlineManager.setOnline(false);
  apiMock.onGet('/classes/1').networkError();
  const { onNavigate } = await renderLauncher();
  await pressButton('Start class');
  await pressButton('Go to downloads');
  expect(onNavigate.mock.lastCall).toMatchObject(['Tabs', { params: { screen: 'Downloads' } }]);
});
