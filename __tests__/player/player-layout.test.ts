import fc from 'fast-check';

import { getPlayerLayout } from '@/lib/player/player-layout';

const insets = { top: 24, right: 0, bottom: 20, left: 0 };

it.each([
  [820, 1180, 'automatic', 'stacked'],
  [820, 1180, 'on', 'fullScreen'],
  [1180, 820, 'automatic', 'fullScreen'],
  [1180, 820, 'off', 'sideBySide'],
] as const)('lays out %d × %d with full screen %s as %s', (width, height, mode, expected) => {
  expect(getPlayerLayout({ width, height }, insets, mode).kind).toBe(expected);
});

it('keeps the video inside any window', () => {
  const lengthArbitrary = fc.integer({ min: 320, max: 1400 });
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (width, height) => {
      const { videoFrame } = getPlayerLayout({ width, height }, insets, 'off');
      expect(videoFrame.left + videoFrame.width).toBeLessThanOrEqual(width);
      expect(videoFrame.top + videoFrame.height).toBeLessThanOrEqual(height);
    }),
  );
});
