import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChapterBadge } from '@/components/player/chapter-badge';
import { ChapterDrawer } from '@/components/player/chapter-drawer';
import { OverlayHeader, OverlayTimeline } from '@/components/player/overlay-bars';
import { usePlayerNotice } from '@/components/player/player-notice';
import { TransportControls } from '@/components/player/transport-controls';
import { darkTheme, spacing } from '@/constants/theme';
import { useControlsVisibility } from '@/hooks/use-controls-visibility';
import { getOverlayInsets } from '@/lib/player/player-layout';

const { scrimStrong, scrimLight } = darkTheme.colors;

export function FullScreenControls({ dragGesture }: { dragGesture: PanGesture }): ReactNode {
  const { t } = useTranslation();
  const insets = getOverlayInsets(useWindowDimensions(), useSafeAreaInsets());
  const notice = usePlayerNotice();
  const { areControlsVisible, toggleControls, pinControls, restartTimeout } =
    useControlsVisibility();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);

  /** Observes a touch on any control without taking it. */
  function handleTouchCapture(): boolean {
    restartTimeout();
    return false;
  }

  if (notice) {
    return (
      <View style={styles.noticeScrim}>
        <View style={[styles.safeArea, insets]}>
          <OverlayHeader />
          <ScrollView contentContainerStyle={styles.noticeContent}>{notice}</ScrollView>
        </View>
      </View>
    );
  }
  if (isDrawerOpen) return <ChapterDrawer onClose={() => setIsDrawerOpen(false)} />;
  return (
    <>
      {areControlsVisible && (
        <LinearGradient
          colors={[scrimStrong, scrimLight, scrimStrong]}
          locations={[0.08, 0.45, 0.85]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <GestureDetector gesture={dragGesture}>
        <Pressable
          role="button"
          aria-label={t(areControlsVisible ? 'player.hideControls' : 'player.showControls')}
          accessibilityActions={areControlsVisible ? [] : [{ name: 'activate' }]}
          onAccessibilityAction={pinControls}
          onAccessibilityTap={areControlsVisible ? toggleControls : pinControls}
          onPress={toggleControls}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <View onStartShouldSetResponderCapture={handleTouchCapture} style={[styles.safeArea, insets]}>
        {areControlsVisible ? (
          <>
            <OverlayHeader onOpenChapters={() => setIsDrawerOpen(true)} />
            <TransportControls />
            <OverlayTimeline />
          </>
        ) : (
          <ChapterBadge />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  safeArea: {
    position: 'absolute',
    justifyContent: 'space-between',
    paddingTop: spacing.gapInline,
    paddingHorizontal: spacing.gapInline,
    pointerEvents: 'box-none',
  },
  noticeScrim: { flex: 1, backgroundColor: scrimStrong },
  noticeContent: { flexGrow: 1, padding: spacing.gapStack },
});
