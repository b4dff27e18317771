import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { usePlayback } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { formatDuration } from '@/lib/dates/duration';
import { getElapsedFraction } from '@/lib/player/chapters';
import { SKIP_SECONDS } from '@/lib/player/playback-state';
import { Focusable } from '@/tv/components/focus/focusable';
import { getNextChapterStart, getPreviousChapterStart } from '@/tv/lib/chapter-navigation';

const TRACK_HEIGHT = 10;
const THUMB_SIZE = 28;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

export function Timeline({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { seekTo } = usePlayback();
  const { chapters, chapter, positionSeconds, durationSeconds } = usePlaybackTimeline();
  const segments =
    chapters.length > 0 ? chapters : [{ startSeconds: 0, endSeconds: durationSeconds }];
  const timeLabel = `${formatDuration(positionSeconds)} / ${formatDuration(durationSeconds)}`;
  return (
    <Focusable
      role="slider"
      aria-label={t('player.position')}
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={positionSeconds}
      aria-valuetext={timeLabel}
      onPress={onPress}
      arrowHandlers={{
        left: () => seekTo(getPreviousChapterStart(chapters, positionSeconds)),
        right: () => seekTo(getNextChapterStart(chapters, positionSeconds)),
      }}
    >
      {(isFocused) => (
        <Column gap="gapSection">
          <Row gap="insetCard" align="baseline">
            <Text variant="tvSection" numberOfLines={1}>
              {chapter?.title}
            </Text>
            <Text variant="tvBody" color="textStrong">
              {chapter &&
                t('player.chapterPosition', {
                  number: chapter.number,
                  total: chapters.length,
                })}
            </Text>
            <Text variant="tvLabel" style={styles.time}>
              {timeLabel}
            </Text>
          </Row>
          <Row>
            {segments.map((segment) => (
              <View
                key={segment.startSeconds}
                style={{ flex: segment.endSeconds - segment.startSeconds }}
              >
                <View style={styles.track}>
                  <View
                    style={[
                      styles.fill,
                      { width: toPercentage(getElapsedFraction(segment, positionSeconds)) },
                    ]}
                  />
                </View>
              </View>
            ))}
            <View
              style={[
                styles.thumb,
                isFocused && styles.focusedThumb,
                { left: toPercentage(positionSeconds / durationSeconds) },
              ]}
            />
          </Row>
          <Text variant="tvMetadata" color="textStrong">
            {chapters.length > 0 &&
              t(isFocused ? 'tv.player.chapterHint' : 'tv.player.seekHint', {
                seconds: SKIP_SECONDS,
              })}
          </Text>
        </Column>
      )}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  time: { marginLeft: 'auto', fontVariant: ['tabular-nums'] },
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
