import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { isWaitingForMedia, SKIP_SECONDS } from '@/lib/player/playback-state';
import { Focusable } from '@/tv/components/focus/focusable';
import { tvSizes } from '@/tv/constants';

const PLAY_BUTTON_SIZE = 168;
const SKIP_BUTTON_SIZE = 120;

/** Shows what the left or right key does. Only a pointer remote presses it. */
function SkipIndicator({ direction }: { direction: 'back' | 'forward' }): ReactNode {
  const { seekBy } = usePlayback();
  return (
    <View
      aria-hidden
      onPointerUp={() => seekBy(direction === 'back' ? -SKIP_SECONDS : SKIP_SECONDS)}
      style={[styles.circle, styles.skip]}
    >
      <Icon name={`play-${direction}`} size={tvSizes.icon} color="white" />
      <Text variant="tvLabel">{SKIP_SECONDS}</Text>
    </View>
  );
}

export function TransportControl(props: { focusKey: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { seekBy } = usePlayback();
  const isPaused = usePlaybackState((state) => state.isPaused);
  const isWaiting = usePlaybackState(isWaitingForMedia) && !isPaused;
  const action = isPaused ? 'play' : 'pause';
  return (
    <Row justify="center" gap="insetTv">
      <SkipIndicator direction="back" />
      <Focusable
        {...props}
        aria-label={t(`player.${action}`)}
        aria-busy={isWaiting}
        arrowHandlers={{ left: () => seekBy(-SKIP_SECONDS), right: () => seekBy(SKIP_SECONDS) }}
      >
        {(isFocused) => {
          const color = isFocused ? 'textOnWhite' : 'white';
          return (
            <View style={[styles.circle, styles.play, isFocused && styles.focused]}>
              {isWaiting ? (
                <View style={styles.spinner}>
                  <Spinner size="large" color={color} />
                </View>
              ) : (
                <Icon name={action} size={tvSizes.button} color={color} />
              )}
            </View>
          );
        }}
      </Focusable>
      <SkipIndicator direction="forward" />
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.sheetScrim,
  },
  skip: { width: SKIP_BUTTON_SIZE, height: SKIP_BUTTON_SIZE },
  play: { width: PLAY_BUTTON_SIZE, height: PLAY_BUTTON_SIZE },
  focused: { backgroundColor: darkTheme.colors.white },
  spinner: { transform: [{ scale: 2 }] },
});
