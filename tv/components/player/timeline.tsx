import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { usePlayback } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { formatDuration } from '@/lib/dates/duration';
import { SKIP_SECONDS } from '@/lib/player/playback-state';
import { Focusable } from '@/tv/components/focus/focusable';
import { TimelineTrack } from '@/tv/components/player/timeline-track';
import { getNextChapterStart, getPreviousChapterStart } from '@/tv/lib/chapter-navigation';

export function Timeline({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { seekTo } = usePlayback();
  const { chapters, chapter, positionSeconds, durationSeconds } = usePlaybackTimeline();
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
          <TimelineTrack
            chapters={chapters}
            positionSeconds={positionSeconds}
            durationSeconds={durationSeconds}
            isFocused={isFocused}
          />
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
});
