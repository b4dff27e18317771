import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Artwork } from '@/components/ui/artwork';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MAX_COVER_SHARE = { narrow: 0.34, regular: 0.45 };

type Props = {
  /** Shown in the header once the cover has scrolled away. */
  title: string;
  /** Undefined while it loads. */
  cover: string | number | undefined;
  coverFallback?: number;
  coverHeight?: number;
  dismissal?: 'back' | 'close';
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen whose content scrolls over a cover, or beside it on a tablet in landscape. */
export function CoverScreen(props: Props): ReactNode {
  const { title, cover, coverFallback, dismissal = 'back', footer, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { height, isLandscape, isNarrow, isWide, screenInset, columnInset } = useLayout();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const [isScrolledPastCover, setIsScrolledPastCover] = useState(false);

  const isSideBySide = isWide && isLandscape;
  const maxCoverHeight = height * MAX_COVER_SHARE[isNarrow ? 'narrow' : 'regular'];
  const coverHeight = isWide
    ? maxCoverHeight
    : Math.min(props.coverHeight ?? sizes.coverHeader, maxCoverHeight);
  const headerThreshold = coverHeight - radii.sheet - top - sizes.headerBar;
  const hasHeader = isScrolledPastCover && !isSideBySide;
  const dismissProps = {
    icon: dismissal === 'back' ? 'chevron-back' : 'close',
    label: t(`common.${dismissal}`),
    onPress: navigation.goBack,
  } as const;

  const artwork = cover !== undefined && (
    <Artwork
      source={cover}
      fallback={coverFallback}
      style={isSideBySide ? styles.framedCover : styles.pane}
    />
  );

  return (
    <View style={styles.panes}>
      {isFocused && cover !== undefined && !hasHeader && !isSideBySide && (
        <StatusBar style="light" />
      )}
      {hasHeader ? (
        <View style={[styles.topEdge, styles.header, { paddingTop: top }]}>
          <ScreenHeader title={title} left={<IconButton {...dismissProps} />} />
        </View>
      ) : (
        <IconButton
          {...dismissProps}
          variant="overArtwork"
          style={[styles.floatingButton, { top: top + spacing.gapInline }]}
        />
      )}
      {isSideBySide && <View style={styles.coverPane}>{artwork}</View>}
      <Screen footer={footer} footerStyle={isSideBySide && { paddingHorizontal: screenInset }}>
        <ScrollView
          style={styles.pane}
          scrollEventThrottle={32}
          onScroll={(event) =>
            setIsScrolledPastCover(event.nativeEvent.contentOffset.y > headerThreshold)
          }
        >
          {!isSideBySide && (
            <View style={[styles.cover, { height: coverHeight }]}>
              {artwork}
              {artwork && (
                <LinearGradient
                  colors={[colors.sheetScrim, colors.transparent]}
                  style={[styles.topEdge, { height: top * 2 }]}
                />
              )}
            </View>
          )}
          <View
            style={[
              styles.content,
              isSideBySide
                ? { marginTop: top + spacing.insetTablet, paddingHorizontal: screenInset }
                : { marginTop: -radii.sheet, paddingHorizontal: columnInset },
            ]}
          >
            {children}
          </View>
        </ScrollView>
      </Screen>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  cover: { backgroundColor: colors.controlBackground },
  coverPane: {
    width: '50%',
    justifyContent: 'center',
    padding: spacing.insetTablet,
    backgroundColor: colors.brandTint,
  },
  framedCover: { aspectRatio: 3 / 2, borderRadius: radii.hero },
  topEdge: { position: 'absolute', top: 0, left: 0, right: 0 },
  header: {
    zIndex: 1,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.screenBackground,
  },
  floatingButton: {
    position: 'absolute',
    zIndex: 1,
    left: spacing.insetCard,
    boxShadow: shadows.control,
  },
  content: {
    gap: spacing.gapStack,
    paddingVertical: spacing.gapSection,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screenBackground,
  },
}));
