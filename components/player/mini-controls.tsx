import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeText } from '@/components/player/time-text';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { usePlaybackTimeline } from '@/hooks/use-playback-timeline';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/dates/duration';
import { MINI_VIDEO_FRAME } from '@/lib/player/player-layout';
import { closePlayer, expandPlayer, showCompletionSummary } from '@/lib/player/player-store';

const PROGRESS_HEIGHT = 3;

const STATUS_TEXT_KEYS = {
  loading: 'common.loading',
  buffering: 'common.loading',
  ready: 'player.timeLeft',
  ended: 'player.classComplete',
  failed: 'player.stopped',
} as const;

function MiniStatus(): ReactNode {
  const { t } = useTranslation();
  const status = usePlaybackState((state) => state.status);
  const { positionSeconds, durationSeconds } = usePlaybackTimeline();
  return (
    <TimeText color={status === 'failed' ? 'statusErrorText' : 'textSubtle'}>
      {t(STATUS_TEXT_KEYS[status], { time: formatDuration(durationSeconds - positionSeconds) })}
    </TimeText>
  );
}

function MiniProgress(): ReactNode {
  const styles = useStyles();
  const { positionSeconds, durationSeconds } = usePlaybackTimeline();
  return (
    <View style={[styles.progress, { width: `${(100 * positionSeconds) / durationSeconds}%` }]} />
  );
}

export function MiniControls(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { request, setPaused, loadVideo } = usePlayback();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const isCompleted = usePlaybackState((state) => state.isCompleted);
  const hasFailed = usePlaybackState((state) => state.status === 'failed');
  const { title } = request.classItem;
  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={t('player.expand', { title })}
        onPress={expandPlayer}
        style={styles.expandArea}
      >
        <Text variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <MiniStatus />
      </Touchable>
      {hasFailed ? (
        <IconButton icon="refresh" label={t('common.tryAgain')} onPress={loadVideo} />
      ) : (
        <IconButton
          icon={isPaused ? 'play' : 'pause'}
          label={t(isPaused ? 'player.play' : 'player.pause')}
          color="textStrong"
          onPress={() => setPaused(!isPaused)}
        />
      )}
      <IconButton
        icon="close"
        label={t('player.close')}
        onPress={isCompleted ? () => showCompletionSummary(request.classItem) : closePlayer}
      />
      <View style={styles.track}>
        <MiniProgress />
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { height: sizes.miniPlayer, marginTop: 'auto', paddingRight: spacing.gapTight },
  expandArea: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: MINI_VIDEO_FRAME.left + MINI_VIDEO_FRAME.width + spacing.gapStack,
  },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.controlSelected,
  },
  progress: { height: PROGRESS_HEIGHT, backgroundColor: colors.miniPlayerProgress },
}));
