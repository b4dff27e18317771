import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressRing } from '@/components/ui/progress-ring';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { formatDuration } from '@/lib/dates/duration';
import { getElapsedFraction } from '@/lib/player/chapters';
import { tvSizes } from '@/tv/constants';

/** The current chapter and its remaining time, shown while the controls are hidden. */
export function ChapterCountdown(): ReactNode {
  const { t } = useTranslation();
  const { chapter, positionSeconds } = usePlaybackTimeline();
  if (!chapter) return null;
  return (
    <Row role="timer" gap="gapSection" style={styles.countdown}>
      <ProgressRing
        fraction={getElapsedFraction(chapter, positionSeconds)}
        size={tvSizes.badge}
        thickness={spacing.gapInline}
        color="brandText"
        trackColor="controlSelected"
      />
      <Column>
        <Text variant="tvLabel">{chapter.title}</Text>
        <Text variant="tvBody" style={styles.time}>
          {t('player.timeLeft', { time: formatDuration(chapter.endSeconds - positionSeconds) })}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  countdown: {
    position: 'absolute',
    top: tvSizes.overlayInset,
    left: spacing.insetTv,
    paddingHorizontal: spacing.insetTablet,
    paddingVertical: spacing.insetScreen,
    borderRadius: radii.sheet,
    backgroundColor: darkTheme.colors.scrimStrong,
  },
  time: { fontVariant: ['tabular-nums'] },
});
