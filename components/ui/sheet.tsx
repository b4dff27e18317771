import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { radii, sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useModalPresence } from '@/hooks/use-modal-presence';
import { createThemedStyles } from '@/hooks/use-theme';

const ANIMATION = { duration: 220 };

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

type Props = {
  title: string;
  /** The title is still announced to screen readers. */
  isHeaderHidden?: boolean;
  headerAction?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. It renders in a portal, outside the screen's
 * navigation context, so the component that renders it must call the navigation hooks.
 */
export function Sheet({
  title,
  isHeaderHidden,
  headerAction,
  footer,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const animatedIndex = useSharedValue(-1);
  const scrimFade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const footerFade = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));
  const sheetRef = useRef<BottomSheet>(null);
  // The sheet calls `onClose` when its closing animation ends.
  const dismissSheet = (): void => sheetRef.current?.close();
  useBackHandler(true, dismissSheet);
  useModalPresence();

  const bottomPadding = (footer ? footerHeight : insets.bottom) + spacing.insetCard;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        onAccessibilityEscape={dismissSheet}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, scrimFade]}>
          <Pressable accessible={false} tabIndex={-1} onPress={dismissSheet} style={styles.scrim} />
        </Animated.View>
        <View style={styles.column}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            enablePanDownToClose
            enableOverDrag={false}
            animatedIndex={animatedIndex}
            animationConfigs={ANIMATION}
            topInset={insets.top + sizes.headerBar}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            onClose={onClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView stickyHeaderIndices={isHeaderHidden ? undefined : [0]}>
              {!isHeaderHidden && (
                <View style={styles.header}>
                  <ScreenHeader
                    title={title}
                    left={
                      <IconButton icon="close" label={t('common.close')} onPress={dismissSheet} />
                    }
                    right={headerAction}
                  />
                </View>
              )}
              <View style={[styles.content, { paddingBottom: bottomPadding }]}>{children}</View>
            </BottomSheetScrollView>
          </BottomSheet>
          {footer && (
            <Animated.View
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
              style={[
                styles.footer,
                { paddingBottom: insets.bottom + spacing.gapStack },
                footerFade,
              ]}
            >
              {footer}
            </Animated.View>
          )}
        </View>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.sheetScrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.sheetMaxWidth,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  header: { backgroundColor: colors.cardBackground },
  handle: {
    width: sizes.chip,
    height: spacing.gapTight,
    alignSelf: 'center',
    marginVertical: spacing.gapInline,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  content: {
    gap: spacing.gapStack,
    paddingTop: spacing.gapTight,
    paddingHorizontal: spacing.insetScreen,
  },
  footer: {
    gap: spacing.gapInline,
    paddingTop: spacing.gapStack,
    paddingHorizontal: spacing.insetScreen,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
