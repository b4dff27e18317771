import { setFocus } from '@noriginmedia/norigin-spatial-navigation';
import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { isWaitingForMedia, SKIP_SECONDS } from '@/lib/player/playback-state';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { ChapterCountdown } from '@/tv/components/player/chapter-countdown';
import { Timeline } from '@/tv/components/player/timeline';
import { TransportControl } from '@/tv/components/player/transport-control';
import { Notice } from '@/tv/components/ui/notice';
import { tvSizes } from '@/tv/constants';
import { useIsRemoteIdle } from '@/tv/hooks/use-is-remote-idle';

const TRANSPORT_FOCUS_KEY = 'player-transport';
const { scrimLight, scrimStrong } = darkTheme.colors;

/** Hides while the class plays and the remote control is idle. The keys work either way. */
export function PlayerControls({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { request, setPaused, seekBy } = usePlayback();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const isCompleted = usePlaybackState((state) => state.isCompleted);
  const isWaiting = usePlaybackState(isWaitingForMedia);
  const isHidden = useIsRemoteIdle() && !isPaused && !isWaiting;
  const { classItem, isPreview } = request;
  const togglePaused = (): void => setPaused(!isPaused);

  // While nothing is visible, left and right must skip seconds and not chapters.
  useEffect(() => {
    if (isHidden) void setFocus(TRANSPORT_FOCUS_KEY);
  }, [isHidden]);

  return (
    <FocusScope
      initialFocusKey={TRANSPORT_FOCUS_KEY}
      keyHandlers={{
        back: onClose,
        stop: onClose,
        playPause: togglePaused,
        play: () => setPaused(false),
        pause: () => setPaused(true),
        rewind: () => seekBy(-SKIP_SECONDS),
        fastForward: () => seekBy(SKIP_SECONDS),
      }}
    >
      <LinearGradient
        colors={[scrimStrong, scrimLight, scrimStrong]}
        locations={[0.08, 0.48, 0.85]}
        style={[styles.controls, isHidden && styles.hidden]}
      >
        <Row flex align="flex-start" gap="gapTv">
          <Column flex gap="gapTight">
            <Text role="heading" variant="tvSection" numberOfLines={1}>
              {classItem.title}
            </Text>
            <Text variant="tvBody" color="textStrong">
              {t('player.withCoach', { name: classItem.coachName })}
            </Text>
          </Column>
          {isPreview && <Notice tone="info" message={t('player.preview')} />}
          {isCompleted && !isPreview && (
            <Notice tone="success" message={t('player.classComplete')} />
          )}
        </Row>
        <TransportControl focusKey={TRANSPORT_FOCUS_KEY} onPress={togglePaused} />
        <Column flex justify="flex-end">
          <Timeline onPress={togglePaused} />
        </Column>
      </LinearGradient>
      {isHidden && <ChapterCountdown />}
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    paddingHorizontal: spacing.insetTv,
    paddingVertical: tvSizes.overlayInset,
    transitionProperty: 'opacity',
    transitionDuration: '200ms',
  },
  hidden: { opacity: 0 },
});
