import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { use, useEffect, useRef, useState, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { useDock } from '@/lib/navigation/dock-store';

type Props = {
  /** Without a header, the content extends under the status bar. */
  header?: ReactNode;
  /** Stays fixed above the keyboard, the tab bar or the home indicator. */
  footer?: ReactNode;
  footerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of every screen: safe areas, keyboard avoidance and room for the mini player. */
export function Screen({ header, footer, footerStyle, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { columnInset } = useLayout();
  const isFocused = useIsFocused();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const reservedHeight = useDock((dock) => dock.reservedHeight);
  const [footerHeight, setFooterHeight] = useState(0);

  const bottomOffset = (tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0);
  useEffect(() => {
    if (isFocused) useDock.setState({ bottomOffset });
  }, [isFocused, bottomOffset]);

  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: tabBarHeight === undefined ? insets.bottom : 0,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {header && <View style={{ paddingTop: insets.top }}>{header}</View>}
        <View style={[styles.content, { marginBottom: reservedHeight }]}>{children}</View>
        {footer && (
          <View
            style={[styles.footer, { paddingHorizontal: columnInset }, footerStyle]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

type ScrollProps = ScrollViewProps & {
  gap?: keyof typeof spacing;
  /** Uses a tablet's whole width instead of a centred column. */
  isFullWidth?: boolean;
};

export function ScreenScroll({
  gap = 'gapStack',
  isFullWidth,
  contentContainerStyle,
  ...props
}: ScrollProps): ReactNode {
  const styles = useStyles();
  const { screenInset, columnInset } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const layout = { gap: spacing[gap], paddingHorizontal: isFullWidth ? screenInset : columnInset };
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.scrollContent, layout, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flex: 1 },
  footer: {
    gap: spacing.gapInline,
    paddingVertical: spacing.gapStack,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  scrollContent: { flexGrow: 1, paddingTop: spacing.gapInline, paddingBottom: spacing.gapSection },
}));
