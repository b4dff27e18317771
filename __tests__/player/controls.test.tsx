import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { playForSeconds, renderLauncher, startPlayback } from '@/__tests__/player/render-player';
import { getActivePlayer } from '@/__tests__/support/expo-video-mock';
import { advanceTime, pressButton, pressButtons } from '@/__tests__/support/interactions';
import { mockPlayableClass } from '@/__tests__/support/playback';
import { CONTROLS_TIMEOUT_MS } from '@/hooks/use-controls-visibility';
import { useDock } from '@/lib/navigation/dock-store';

let player;
let orientationLock;

function resizeWindow(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 1, fontScale: 1 } }));
}

beforeEach(async () => {
  resizeWindow(390, 844);
  mockPlayableClass();
  ({ orientationLock } = (await renderLauncher()).services);
  player = await startPlayback();
});

describe('expanded player', () => {
  it('pauses', async () => {
    await pressButton('Pause');
    expect(player.playing).toBe(false);
  });

  it('resumes after a pause', async () => {
    await pressButtons('Pause', 'Play');
    expect(player.playing).toBe(true);
  });

  it('follows a pause from the lock screen', () => {
    act(() => player.pause());
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('shows buffering as busy, not as paused', () => {
    act(() => player.simulateBuffering());
    expect(screen.getByRole('button', { name: 'Pause' })).toBeBusy();
  });

  it('skips forward 15 seconds', async () => {
    await pressButton('Forward 15 seconds');
    expect(player.currentTime).toBe(15);
  });

  it('skips back no further than the start', async () => {
    await playForSeconds(5);
    await pressButton('Back 15 seconds');
    expect(player.currentTime).toBe(0);
  });

  it('seeks to a chapter', async () => {
    await pressButton(/Side body series/);
    expect(player.currentTime).toBe(600);
    expect(screen.getByText('Chapter 2 of 3')).toBeOnTheScreen();
  });

  it('seeks to where a drag on the progress bar ends', async () => {
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 300 } },
    });
    await advanceTime();
    act(() =>
      fireGestureHandler(getByGestureTestId('seek-drag'), [
        { x: 10 },
        { state: State.END, x: 150 },
      ]),
    );
    expect(player.currentTime).toBe(900);
  });

  it('lets a screen reader adjust the position', () => {
    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '00:15 of 30:00' });
  });

  it('hides the screen beneath from screen readers', () => {
    expect(screen.queryByRole('button', { name: 'Start class' })).not.toBeOnTheScreen();
  });

  it('continues in the background, with lock-screen controls', () => {
    expect(player).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
    });
  });

  it('starts picture in picture automatically', () => {
    const view = screen.getByTestId('video-view', { includeHiddenElements: true });
    expect(view).toHaveProp('startsPictureInPictureAutomatically', true);
  });
});

describe('full screen', () => {
  beforeEach(() => pressButton('Full screen'));

  it('turns a phone to landscape', () => {
    expect(orientationLock.setMode).toHaveBeenLastCalledWith('landscape');
  });

  it.each(['Exit full screen', 'Minimise player'])(
    'returns to portrait after "%s"',
    async (name) => {
      await pressButton(name);
      expect(orientationLock.setMode).toHaveBeenLastCalledWith('portrait');
    },
  );

  it('replaces idle controls with the time left in the chapter', async () => {
    await advanceTime(CONTROLS_TIMEOUT_MS);
    expect(screen.queryByRole('button', { name: 'Pause' })).not.toBeOnTheScreen();
    expect(screen.getByText('10:00 left')).toBeOnTheScreen();
  });

  it('keeps the controls while paused', async () => {
    await pressButton('Pause');
    await advanceTime(CONTROLS_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('keeps controls that a screen reader asked for', async () => {
    await advanceTime(CONTROLS_TIMEOUT_MS);
    fireEvent(screen.getByRole('button', { name: 'Show controls' }), 'accessibilityTap');
    await advanceTime(CONTROLS_TIMEOUT_MS);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('mini player', () => {
  beforeEach(async () => {
    await playForSeconds(12 * 60);
    await pressButton('Minimise player');
  });

  it('expands at 12:20 on the same player after 20 seconds and a rotation', async () => {
    await playForSeconds(20);
    resizeWindow(844, 390);
    await pressButton('Open player: Deep Core Pilates');
    expect(screen.getByText('12:20 / 30:00')).toBeOnTheScreen();
    expect(getActivePlayer()).toBe(player);
  });

  it('continues when the user plays the same class again', async () => {
    await pressButton('Start class');
    expect(getActivePlayer().currentTime).toBe(720);
  });

  it('seeks the same player when the user starts the class at a chapter', async () => {
    await pressButton('Start at 10:00');
    expect(player).toMatchObject({ currentTime: 600, playing: true, isReleased: false });
  });

  it('reserves its height until it is closed', async () => {
    expect(useDock.getState().reservedHeight).toBe(80);
    await pressButton('Close player');
    expect(useDock.getState().reservedHeight).toBe(0);
  });

  describe('while the keyboard is open', () => {
    beforeEach(() => {
      act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500 } }));
    });

    it('is hidden', () => {
      expect(screen.queryByRole('button', { name: 'Close player' })).not.toBeOnTheScreen();
    });

    it('reserves no height', () => {
      expect(useDock.getState().reservedHeight).toBe(0);
    });

    it('keeps playing', () => {
      expect(player.playing).toBe(true);
    });
  });

  it('waits for a tap before it shows the summary of a class that ended', async () => {
    await playForSeconds(18 * 60);
    expect(screen.getByText('Class complete')).toBeOnTheScreen();
    await pressButton('Open player: Deep Core Pilates');
    expect(screen.getByText('Lovely work, Hannah')).toBeOnTheScreen();
  });
});
