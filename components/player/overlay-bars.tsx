import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AirPlayButton,
  FavouriteButton,
  FinishButton,
  MinimizeButton,
} from '@/components/player/player-buttons';
import { SeekBar } from '@/components/player/seek-bar';
import { TimeText } from '@/components/player/time-text';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { formatDuration } from '@/lib/dates/duration';
import { setFullScreenMode } from '@/lib/player/player-store';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

export function OverlayHeader({ onOpenChapters }: { onOpenChapters?: () => void }): ReactNode {
  const { t } = useTranslation();
  const { title, coachName } = usePlayback().request.classItem;
  const hasChapters = usePlaybackState((state) => state.chapters.length > 0);
  return (
    <Row gap="gapTight">
      <MinimizeButton />
      <Column flex>
        <Text role="heading" variant="header" {...SINGLE_LINE}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textStrong" {...SINGLE_LINE}>
          {t('player.withCoach', { name: coachName })}
        </Text>
      </Column>
      <AirPlayButton />
      <FavouriteButton />
      {hasChapters && onOpenChapters && (
        <IconButton
          icon="list"
          label={t('player.chapters')}
          color="textStrong"
          onPress={onOpenChapters}
        />
      )}
      <IconButton
        icon="contract"
        label={t('player.exitFullScreen')}
        color="textStrong"
        onPress={() => setFullScreenMode('off')}
      />
    </Row>
  );
}

export function OverlayTimeline(): ReactNode {
  const { t } = useTranslation();
  const { isPreview } = usePlayback().request;
  const { positionSeconds, durationSeconds, chapters, chapter } = usePlaybackTimeline();
  return (
    <View style={styles.timeline}>
      <Row justify="flex-end">
        <FinishButton />
      </Row>
      <Row gap="gapStack" style={styles.labels}>
        <Text variant="label" {...SINGLE_LINE} style={styles.chapter}>
          {isPreview ? t('player.preview') : chapter?.title}
          {chapter && (
            <Text color="textStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {` · ${t('player.chapterPosition', { number: chapter.number, total: chapters.length })}`}
            </Text>
          )}
        </Text>
        <TimeText variant="labelMedium" color="textStrong">
          {`${formatDuration(positionSeconds)} / ${formatDuration(durationSeconds)}`}
        </TimeText>
      </Row>
      <SeekBar />
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingHorizontal: spacing.gapStack },
  labels: { marginTop: spacing.gapInline },
  chapter: { flex: 1 },
});
