import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChapterList } from '@/components/player/chapter-list';
import { FinishButton, JoinButton } from '@/components/player/player-buttons';
import { SeekBar } from '@/components/player/seek-bar';
import { TimeText } from '@/components/player/time-text';
import { TransportControls } from '@/components/player/transport-controls';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePlayback } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { formatDuration } from '@/lib/dates/duration';

function PanelTimeline(): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { classItem, isPreview } = usePlayback().request;
  const { positionSeconds, durationSeconds, chapters, chapter } = usePlaybackTimeline();
  return (
    <View>
      <Text variant="overline" color="brandText">
        {chapter
          ? t('player.chapterNumber', { number: chapter.number, total: chapters.length })
          : t(isPreview ? 'player.preview' : 'player.nowPlaying')}
      </Text>
      {/* A chapter's title has one line, so that the seek bar does not move during a drag. */}
      <Text variant={isNarrow ? 'title' : 'headline'} numberOfLines={isPreview ? 2 : 1}>
        {chapter?.title ?? classItem.title}
      </Text>
      <SeekBar />
      <Row aria-hidden justify="space-between" style={styles.times}>
        <TimeText>{formatDuration(positionSeconds)}</TimeText>
        <TimeText>{`−${formatDuration(durationSeconds - positionSeconds)}`}</TimeText>
      </Row>
    </View>
  );
}

/** The controls that stay visible below or beside the video. */
export function ControlPanel(): ReactNode {
  const { t } = useTranslation();
  const { classItem, isPreview } = usePlayback().request;
  return (
    <Column gap="insetCard">
      <View>
        <PanelTimeline />
        <TransportControls />
      </View>
      <FinishButton />
      <ChapterList />
      {isPreview && (
        <Card isPadded>
          <Text isCentered>
            {t('player.previewHint', { minutes: classItem.durationMin, name: classItem.coachName })}
          </Text>
          <JoinButton />
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  times: { marginTop: -spacing.gapInline, marginBottom: spacing.gapTight, pointerEvents: 'none' },
});
