import { getRemoteKey } from '@/tv/lib/remote-keys';

it.each([
  ['Escape', 27, 'back'],
  ['Backspace', 8, 'back'],
  ['XF86Back', 10009, 'back'],
  ['Unidentified', 461, 'back'],
  ['MediaPlayPause', 179, 'playPause'],
  ['Unidentified', 10252, 'playPause'],
  ['Unidentified', 412, 'rewind'],
  ['ArrowLeft', 37, undefined],
])('maps key %s with code %i to %s', (key, keyCode, expected) => {
  expect(getRemoteKey({ key, keyCode })).toBe(expected);
});
