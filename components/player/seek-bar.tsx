import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { radii, sizes, spacing } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/dates/duration';
import { getElapsedFraction, listSegments } from '@/lib/player/chapters';
import { SKIP_SECONDS } from '@/lib/player/playback-state';
import { setScrubSeconds } from '@/lib/player/player-store';

const TRACK_HEIGHT = 5;
const THUMB_SIZE = 16;
const DRAG_ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The progress bar, with one segment for each chapter. A drag seeks when it is released. */
export function SeekBar(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { seekTo, seekBy } = usePlayback();
  const { positionSeconds, durationSeconds, chapters } = usePlaybackTimeline();
  const [barWidth, setBarWidth] = useState(1);

  function getSecondsAt(x: number): number {
    return Math.round(Math.min(Math.max(x / barWidth, 0), 1) * durationSeconds);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('seek-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE])
    .onUpdate(({ x }) => setScrubSeconds(getSecondsAt(x)))
    .onEnd(({ x }, wasReleased) => wasReleased && seekTo(getSecondsAt(x)))
    .onFinalize(() => setScrubSeconds(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => seekTo(getSecondsAt(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSeconds}
        aria-valuenow={positionSeconds}
        aria-valuetext={t('player.positionValue', {
          position: formatDuration(positionSeconds),
          duration: formatDuration(durationSeconds),
        })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          seekBy(nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS)
        }
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        {listSegments(chapters, durationSeconds).map((segment, index) => (
          <View key={index} style={{ flex: segment.endSeconds - segment.startSeconds }}>
            <View style={[styles.track, index > 0 && styles.laterTrack]}>
              <View
                style={[
                  styles.fill,
                  { width: `${100 * getElapsedFraction(segment, positionSeconds)}%` },
                ]}
              />
            </View>
          </View>
        ))}
        <View style={[styles.thumb, { left: `${(100 * positionSeconds) / durationSeconds}%` }]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  track: { overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.outline },
  laterTrack: { marginLeft: spacing.gapLine },
  fill: { height: TRACK_HEIGHT, backgroundColor: colors.white },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
}));
