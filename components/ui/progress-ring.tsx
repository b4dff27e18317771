import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  thickness: number;
  color: ColorName;
  trackColor: ColorName;
  children?: ReactNode;
};

/** A decorative ring. The text beside it gives the same progress to screen readers. */
export function ProgressRing({
  fraction,
  size,
  thickness,
  color,
  trackColor,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Circle
        animated={false}
        progress={Math.min(fraction, 1)}
        size={size}
        thickness={thickness}
        color={colors[color]}
        unfilledColor={colors[trackColor]}
        fill="none"
        borderWidth={0}
        strokeCap={fraction > 0 ? 'round' : 'butt'}
      />
      <View style={[StyleSheet.absoluteFill, styles.center]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
