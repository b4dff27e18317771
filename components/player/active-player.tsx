import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FullScreenControls } from '@/components/player/full-screen-controls';
import { InlineControls } from '@/components/player/inline-controls';
import { MiniControls } from '@/components/player/mini-controls';
import { VideoSurface } from '@/components/player/video-surface';
import { darkTheme, shadows } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { PlaybackContext } from '@/hooks/use-playback-session';
import { usePlayerDock } from '@/hooks/use-player-dock';
import { usePlayerOrientation } from '@/hooks/use-player-orientation';
import { usePlayerSession } from '@/hooks/use-player-session';
import { usePlayerTransition } from '@/hooks/use-player-transition';
import { createThemedStyles, ThemeContext } from '@/hooks/use-theme';
import type { PlaybackRequest } from '@/lib/player/playback-source';
import { getPlayerLayout } from '@/lib/player/player-layout';
import { minimizePlayer, usePlayer } from '@/lib/player/player-store';

/** The expanded player and the mini player. Both are one resized view, so playback never restarts. */
export function ActivePlayer({ request }: { request: PlaybackRequest }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = usePlayerSession(request);
  const isExpanded = usePlayer((player) => player.isExpanded);
  const fullScreenMode = usePlayer((player) => player.fullScreenMode);
  const { width, height } = useWindowDimensions();
  const layout = getPlayerLayout({ width, height }, useSafeAreaInsets(), fullScreenMode);
  const { containerStyle, videoStyle, controlsStyle, dragGesture } = usePlayerTransition(
    isExpanded,
    layout.videoFrame,
  );
  const { isDockAvailable } = usePlayerDock();
  usePlayerOrientation();
  useBackHandler(isExpanded, minimizePlayer);

  useEffect(() => {
    if (isExpanded) Keyboard.dismiss();
  }, [isExpanded]);

  const isHidden = !isExpanded && !isDockAvailable;
  const isFullScreen = layout.kind === 'fullScreen';
  return (
    <ThemeContext value={darkTheme}>
      <PlaybackContext value={session}>
        <Animated.View
          aria-hidden={isHidden}
          style={[
            styles.container,
            !isExpanded && styles.docked,
            isHidden && styles.hidden,
            containerStyle,
          ]}
        >
          <Animated.View aria-hidden style={[styles.video, videoStyle]}>
            <VideoSurface />
          </Animated.View>
          {isExpanded ? (
            <Animated.View
              role="dialog"
              aria-label={t('player.name')}
              onAccessibilityEscape={minimizePlayer}
              style={[StyleSheet.absoluteFill, { width, height }, controlsStyle]}
            >
              <StatusBar style="light" hidden={isFullScreen} />
              <NavigationBar style="light" hidden={isFullScreen} />
              {isFullScreen ? (
                <FullScreenControls dragGesture={dragGesture} />
              ) : (
                <InlineControls layout={layout} dragGesture={dragGesture} />
              )}
            </Animated.View>
          ) : (
            <MiniControls />
          )}
        </Animated.View>
      </PlaybackContext>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ isDark, colors }) => ({
  container: {
    position: 'absolute',
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.screenBackground,
  },
  docked: {
    // On a dark screen, the shadow alone would not set the mini player apart.
    backgroundColor: isDark ? colors.controlBackground : colors.miniPlayerBackground,
    boxShadow: shadows.floating,
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  video: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
}));
