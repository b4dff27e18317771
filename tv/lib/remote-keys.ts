export type RemoteKey = 'back' | 'playPause' | 'play' | 'pause' | 'stop' | 'rewind' | 'fastForward';

const KEYS_BY_NAME: Record<string, RemoteKey> = {
  Escape: 'back',
  Backspace: 'back',
  MediaPlayPause: 'playPause',
  MediaPlay: 'play',
  MediaPause: 'pause',
  MediaStop: 'stop',
  MediaRewind: 'rewind',
  MediaFastForward: 'fastForward',
};

/** TVs document only `keyCode`. 10009 and 10252 are Tizen's, and 461 is webOS's. */
const KEYS_BY_CODE: Record<number, RemoteKey> = {
  10009: 'back',
  461: 'back',
  10252: 'playPause',
  415: 'play',
  19: 'pause',
  413: 'stop',
  412: 'rewind',
  417: 'fastForward',
};

export const MEDIA_KEY_NAMES = Object.keys(KEYS_BY_NAME).filter((name) => name.startsWith('Media'));

/** Identifies Back and the media keys. Spatial navigation handles the arrows and OK. */
export function getRemoteKey(event: Pick<KeyboardEvent, 'key' | 'keyCode'>): RemoteKey | undefined {
  return KEYS_BY_CODE[event.keyCode] ?? KEYS_BY_NAME[event.key];
}
