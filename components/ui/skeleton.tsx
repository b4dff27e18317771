import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 800;

/** A placeholder block. Without a `style` it is a line of text. */
export function Skeleton({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  return <View style={[useStyles().block, style]} />;
}

type GroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

/** Pulses its placeholders, unless motion is reduced, and announces them as loading. */
export function SkeletonGroup({ children, style }: GroupProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, style, pulse]}
    >
      {children}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.gapStack },
  block: {
    minHeight: spacing.gapStack,
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
}));
