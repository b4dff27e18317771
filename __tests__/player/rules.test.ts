import fc from 'fast-check';

import { buildClass } from '@/__tests__/support/builders';
import { findChapterIndex, listChapterRanges, listSegments } from '@/lib/player/chapters';
import { applyTimeUpdate, createPlaybackState } from '@/lib/player/playback-state';
import { getPlayerLayout } from '@/lib/player/player-layout';

describe('chapters', () => {
  const chapters = [
    { title: 'Warm-up', startSeconds: 20 },
    { title: 'Cool-down', startSeconds: 600 },
  ];

  it('end where the next one starts, or with the media', () => {
    expect(listChapterRanges(chapters, 900)).toMatchObject([
      { endSeconds: 600 },
      { endSeconds: 900 },
    ]);
  });

  it('are dropped if the media ends before they start', () => {
    expect(listChapterRanges(chapters, 500)).toMatchObject([{ title: 'Warm-up', endSeconds: 500 }]);
  });

  it.each([
    [19, -1],
    [20, 0],
    [599, 0],
    [600, 1],
  ])('put second %d at index %d', (positionSeconds, expected) => {
    expect(findChapterIndex(chapters, positionSeconds)).toBe(expected);
  });

  it('leave a segment for an introduction before the first one', () => {
    expect(listSegments(chapters, 900)[0]).toEqual({ startSeconds: 0, endSeconds: 20 });
  });

  it('give one segment when there are none', () => {
    expect(listSegments([], 900)).toEqual([{ startSeconds: 0, endSeconds: 900 }]);
  });
});

describe('applyTimeUpdate', () => {
  const loadingState = createPlaybackState({ classItem: buildClass() }, 300);

  it('ignores the 0 that a loading player reports', () => {
    expect(applyTimeUpdate(loadingState, 0).positionSeconds).toBe(300);
  });

  it.each([290, 310])(
    'does not count a lock-screen seek from 300 to %d as watched',
    (positionSeconds) => {
      const state = applyTimeUpdate({ ...loadingState, status: 'ready' }, positionSeconds);
      expect(state).toMatchObject({ positionSeconds, secondsWatched: 0 });
    },
  );
});

describe('getPlayerLayout', () => {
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
    const side = fc.integer({ min: 320, max: 1400 });
    fc.assert(
      fc.property(side, side, (width, height) => {
        const { videoFrame } = getPlayerLayout({ width, height }, insets, 'off');
        expect(videoFrame.left + videoFrame.width).toBeLessThanOrEqual(width);
        expect(videoFrame.top + videoFrame.height).toBeLessThanOrEqual(height);
      }),
    );
  });
});
