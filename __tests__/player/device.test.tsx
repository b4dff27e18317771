import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { renderLauncher, startPlayback } from '@/__tests__/player/render-player';
import { pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass } from '@/__tests__/support/playback';
import { usePlayer } from '@/lib/player/player-store';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const wakeLockTags = new Set();
jest.mocked(useKeepAwake).mockImplementation(function useFakeKeepAwake(tag) {
  useEffect(() => {
    wakeLockTags.add(tag);
    return () => void wakeLockTags.delete(tag);
  }, [tag]);
});

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

beforeEach(async () => {
  mockPlayableClass();
  await renderLauncher();
});

it('keeps the screen awake only while the class plays', async () => {
  await startPlayback();
  expect(wakeLockTags.size).toBe(1);
  await pressButton('Pause');
  expect(wakeLockTags.size).toBe(0);
});

it('minimizes on Android’s back button', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await startPlayback();
  platform.restore();
  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => void handleBack());
  expect(screen.getByRole('button', { name: 'Open player: Deep Core Pilates' })).toBeOnTheScreen();
});

it('releases the player on unmount', async () => {
  const player = await startPlayback();
  screen.unmount();
  expect(player.isReleased).toBe(true);
});

it('leaves no class open for the next account', async () => {
  await startPlayback();
  screen.unmount();
  expect(usePlayer.getState().request).toBeNull();
});
