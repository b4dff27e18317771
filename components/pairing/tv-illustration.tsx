import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { disciplineArtwork } from '@/constants/artwork';
import { aspectRatios, radii, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';

const TV_WIDTH = 292;
const NARROW_TV_WIDTH = 128;
const BEZEL_WIDTH = 5;

export function TvIllustration({ isConnected }: { isConnected?: boolean }): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <View aria-hidden style={[styles.panel, isNarrow && styles.narrowPanel]}>
      <View style={[styles.tv, { width: isNarrow ? NARROW_TV_WIDTH : TV_WIDTH }]}>
        <View style={styles.bezel}>
          <Artwork source={disciplineArtwork.yoga} style={styles.picture} />
        </View>
        <View style={styles.stand} />
        <View style={styles.base} />
        {isConnected && (
          <View style={styles.badge}>
            <Icon name="checkmark-circle" size={sizes.touchTarget} color="statusSuccessText" />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => {
  const backgroundColor = isDark ? colors.outline : colors.textStrong;
  return {
    panel: {
      alignItems: 'center',
      paddingVertical: spacing.insetTablet,
      borderRadius: radii.hero,
      backgroundColor: colors.brandTint,
    },
    narrowPanel: { paddingVertical: spacing.insetCard },
    tv: { alignItems: 'center' },
    bezel: { width: '100%', padding: BEZEL_WIDTH, borderRadius: radii.thumbnail, backgroundColor },
    picture: { aspectRatio: aspectRatios.cover, borderRadius: radii.checkbox },
    stand: { width: spacing.gapSection, height: spacing.gapInline, backgroundColor },
    base: { width: '33%', height: BEZEL_WIDTH, borderRadius: radii.pill, backgroundColor },
    badge: {
      position: 'absolute',
      right: -spacing.insetCard,
      bottom: 0,
      width: sizes.buttonLarge,
      height: sizes.buttonLarge,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.cardBackground,
    },
  };
});
