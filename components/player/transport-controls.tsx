import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { darkTheme, radii } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { isWaitingForMedia, SKIP_SECONDS } from '@/lib/player/playback-state';

const PLAY_BUTTON_SIZE = 72;
const SKIP_BUTTON_SIZE = 56;

const SKIP_BUTTONS = {
  skipBack: {
    offsetSeconds: -SKIP_SECONDS,
    arrow: 'M14 28a14 14 0 1 0 14-14h-5m4-4.5L22.5 14l4.5 4.5',
  },
  skipForward: {
    offsetSeconds: SKIP_SECONDS,
    arrow: 'M42 28a14 14 0 1 1-14-14h5m-4-4.5l4.5 4.5-4.5 4.5',
  },
};

function SkipButton({ name }: { name: keyof typeof SKIP_BUTTONS }): ReactNode {
  const { t } = useTranslation();
  const { seekBy } = usePlayback();
  const { offsetSeconds, arrow } = SKIP_BUTTONS[name];
  return (
    <Touchable
      aria-label={t(`player.${name}`, { seconds: SKIP_SECONDS })}
      onPress={() => seekBy(offsetSeconds)}
      style={[styles.button, styles.skipButton]}
    >
      <Svg width={SKIP_BUTTON_SIZE} height={SKIP_BUTTON_SIZE} style={StyleSheet.absoluteFill}>
        <Path
          d={arrow}
          fill="none"
          stroke={darkTheme.colors.white}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="labelSmall" allowFontScaling={false}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export function TransportControls(): ReactNode {
  const { t } = useTranslation();
  const { setPaused } = usePlayback();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const isBuffering = usePlaybackState(isWaitingForMedia) && !isPaused;
  return (
    <Row gap="insetTablet" style={styles.row}>
      <SkipButton name="skipBack" />
      <Touchable
        aria-label={t(isPaused ? 'player.play' : 'player.pause')}
        aria-busy={isBuffering}
        onPress={() => setPaused(!isPaused)}
        style={[styles.button, styles.playButton]}
      >
        {isBuffering ? (
          <Spinner size="large" color="textOnWhite" />
        ) : (
          <Icon name={isPaused ? 'play' : 'pause'} size={32} color="textOnWhite" />
        )}
      </Touchable>
      <SkipButton name="skipForward" />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'center' },
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  playButton: { width: PLAY_BUTTON_SIZE, backgroundColor: darkTheme.colors.white },
  skipButton: { width: SKIP_BUTTON_SIZE, backgroundColor: darkTheme.colors.sheetScrim },
});
