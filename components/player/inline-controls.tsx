import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ControlPanel } from '@/components/player/control-panel';
import { AirPlayButton, FavouriteButton, MinimizeButton } from '@/components/player/player-buttons';
import { usePlayerNotice } from '@/components/player/player-notice';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Row } from '@/components/ui/stack';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { usePlayback } from '@/hooks/use-playback-session';
import { createThemedStyles } from '@/hooks/use-theme';
import { PLAYER_HEADER_HEIGHT, type PlayerLayout } from '@/lib/player/player-layout';
import { setFullScreenMode } from '@/lib/player/player-store';

type Props = { layout: PlayerLayout; dragGesture: PanGesture };

/** The expanded player outside full screen: a header, and a panel next to the video. */
export function InlineControls({ layout: { kind, videoFrame }, dragGesture }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { columnInset } = useLayout();
  const { title, coachName } = usePlayback().request.classItem;
  const notice = usePlayerNotice();

  const isStacked = kind === 'stacked';
  const panelFrame = isStacked
    ? { top: videoFrame.top + videoFrame.height }
    : {
        top: insets.top + PLAYER_HEADER_HEIGHT,
        left: videoFrame.left + videoFrame.width,
        right: insets.right,
      };
  return (
    <>
      <GestureDetector gesture={dragGesture}>
        <View style={StyleSheet.absoluteFill}>
          <View
            style={{ marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right }}
          >
            <ScreenHeader
              title={title}
              subtitle={t('player.withCoach', { name: coachName })}
              left={<MinimizeButton />}
              right={<FavouriteButton />}
            />
          </View>
          <View style={[styles.videoArea, videoFrame]}>
            <Row style={styles.videoButtons}>
              <AirPlayButton />
              <IconButton
                icon="expand"
                label={t('player.enterFullScreen')}
                color="textStrong"
                onPress={() => setFullScreenMode('on')}
              />
            </Row>
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        style={[StyleSheet.absoluteFill, panelFrame]}
        contentContainerStyle={[
          styles.panel,
          isStacked ? { paddingHorizontal: columnInset } : styles.sidePanel,
          { paddingBottom: insets.bottom + spacing.insetCard },
        ]}
      >
        {notice ?? <ControlPanel />}
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  videoArea: {
    position: 'absolute',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.gapInline,
  },
  videoButtons: { borderRadius: radii.pill, backgroundColor: colors.sheetScrim },
  panel: { flexGrow: 1, paddingTop: spacing.insetScreen },
  sidePanel: { justifyContent: 'center', paddingHorizontal: spacing.gapSection },
}));
