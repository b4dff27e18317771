import { EventEmitter } from 'node:events';

import { createElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

/** Emits events in the order of the native players, and like them throws once it is released. */
class FakeVideoPlayer {
  status = 'loading';
  playing = false;
  currentTime = 0;
  duration = 0;
  isReleased = false;
  private updateInterval = 0;
  private emitter = new EventEmitter();

  constructor(readonly uri: string | undefined) {}

  set timeUpdateEventInterval(seconds: number) {
    this.assertNotReleased();
    this.updateInterval = seconds;
  }

  addListener(name: string, listener: (event: unknown) => void) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  release() {
    this.isReleased = true;
  }

  simulateReady(durationSeconds = 1800) {
    this.duration = durationSeconds;
    this.setStatus('readyToPlay');
  }

  simulatePlayback(seconds: number) {
    for (let second = 0; second < seconds && this.playing; second += 1) {
      this.currentTime = Math.min(this.currentTime + 1, this.duration);
      this.emitTimeUpdate();
      if (this.currentTime < this.duration) continue;
      this.emitter.emit('playToEnd');
      this.setPlaying(false);
    }
  }

  simulateBuffering() {
    this.setStatus('loading');
    this.setPlaying(false);
  }

  simulateError() {
    this.setStatus('error', { message: 'The media failed to load.' });
    this.currentTime = 0;
    this.emitTimeUpdate();
  }

  private emitTimeUpdate() {
    if (this.updateInterval > 0) this.emitter.emit('timeUpdate', { currentTime: this.currentTime });
  }

  private setStatus(status: string, error?: object) {
    this.status = status;
    this.emitter.emit('statusChange', { status, error });
  }

  private setPlaying(isPlaying: boolean) {
    this.assertNotReleased();
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emitter.emit('playingChange', { isPlaying });
  }

  private assertNotReleased() {
    if (this.isReleased) throw new Error('The player was used after its release.');
  }
}

/** The players that have a source and have not been released. */
export const activePlayers = new Set<FakeVideoPlayer>();

export function getActivePlayer() {
  if (activePlayers.size !== 1) throw new Error(`${activePlayers.size} players are active.`);
  return [...activePlayers][0]!;
}

export function useVideoPlayer(
  source: { uri: string } | null,
  setUpPlayer?: (player: FakeVideoPlayer) => void,
) {
  const uri = source?.uri;
  const player = useMemo(() => {
    const newPlayer = new FakeVideoPlayer(uri);
    setUpPlayer?.(newPlayer);
    return newPlayer;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- expo-video ignores later callbacks too.
  }, [uri]);
  useEffect(() => {
    if (player.uri) activePlayers.add(player);
    return () => {
      activePlayers.delete(player);
      player.release();
    };
  }, [player]);
  return player;
}

export function VideoView(props: object) {
  return createElement(View, { ...props, testID: 'video-view' });
}

export const VideoAirPlayButton = View;
