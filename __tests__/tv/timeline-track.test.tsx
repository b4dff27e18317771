import { render, screen } from '@testing-library/react-native';

import { TimelineTrack } from '@/tv/components/player/timeline-track';

it.each([
  [[], [900]],
  [
    [0, 600],
    [600, 300],
  ],
  [
    [120, 600],
    [120, 480, 300],
  ],
])('divides 900 seconds with chapters at %j into segments of %j', (startTimes, expected) => {
  const chapters = startTimes.map((startSeconds) => ({ title: 'Part', startSeconds }));
  render(
    <TimelineTrack
      chapters={chapters}
      positionSeconds={0}
      durationSeconds={900}
      isFocused={false}
    />,
  );
  const segments = screen.getAllByTestId('timeline-segment');
  expect(segments.map(({ props }) => props.style.flex)).toEqual(expected);
});
