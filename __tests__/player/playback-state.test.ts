import { buildClass } from '@/__tests__/support/builders';
import { applyTimeUpdate, createPlaybackState } from '@/lib/player/playback-state';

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
