import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimeText } from '@/components/player/time-text';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/dates/duration';
import { getElapsedFraction } from '@/lib/player/chapters';
import { isWaitingForMedia } from '@/lib/player/playback-state';

/** Shows the time left in the chapter while the full-screen controls are hidden. */
export function ChapterBadge(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title } = usePlayback().request.classItem;
  const isBuffering = usePlaybackState(isWaitingForMedia);
  const { positionSeconds, durationSeconds, chapter } = usePlaybackTimeline();
  const range = chapter ?? { title, startSeconds: 0, endSeconds: durationSeconds };
  return (
    <Row gap="gapStack" style={styles.badge}>
      <ProgressRing
        fraction={getElapsedFraction(range, positionSeconds)}
        size={36}
        thickness={4}
        color="brandText"
        trackColor="controlSelected"
      >
        {isBuffering && <Spinner color="textStrong" />}
      </ProgressRing>
      <Column style={styles.texts}>
        <Text variant="labelMedium" numberOfLines={1}>
          {range.title}
        </Text>
        <TimeText color="textDefault">
          {t('player.timeLeft', { time: formatDuration(range.endSeconds - positionSeconds) })}
        </TimeText>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    alignSelf: 'flex-start',
    margin: spacing.gapInline,
    padding: spacing.gapInline,
    paddingRight: spacing.insetCard,
    borderRadius: radii.card,
    backgroundColor: colors.scrimStrong,
    pointerEvents: 'none',
  },
  texts: { flexShrink: 1 },
}));
