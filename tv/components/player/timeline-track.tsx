import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Row } from '@/components/ui/stack';
import { darkTheme, radii, spacing } from '@/constants/theme';
import type { Chapter } from '@/lib/api/generated';
import { getElapsedFraction, listSegments } from '@/lib/player/chapters';

const TRACK_HEIGHT = 10;
const THUMB_SIZE = 28;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

type Props = {
  chapters: Chapter[];
  positionSeconds: number;
  durationSeconds: number;
  isFocused: boolean;
};

export function TimelineTrack({
  chapters,
  positionSeconds,
  durationSeconds,
  isFocused,
}: Props): ReactNode {
  const thumbPosition = { left: toPercentage(positionSeconds / durationSeconds) };
  return (
    <Row>
      {listSegments(chapters, durationSeconds).map((segment) => {
        const width = toPercentage(getElapsedFraction(segment, positionSeconds));
        return (
          <View
            key={segment.startSeconds}
            testID="timeline-segment"
            style={{ flex: segment.endSeconds - segment.startSeconds }}
          >
            <View style={styles.track}>
              <View style={[styles.fill, { width }]} />
            </View>
          </View>
        );
      })}
      <View style={[styles.thumb, isFocused && styles.focusedThumb, thumbPosition]} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    marginRight: spacing.gapInline,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.outline,
  },
  fill: { height: TRACK_HEIGHT, backgroundColor: darkTheme.colors.white },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderWidth: spacing.gapTight,
    borderColor: darkTheme.colors.white,
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.white,
  },
  focusedThumb: { backgroundColor: darkTheme.colors.brandFill, transform: [{ scale: 1.6 }] },
});
