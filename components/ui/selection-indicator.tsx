import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

// These only draw a state. The row around them is the control, so the whole row can be tapped.

const INDICATOR_SIZE = 24;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

type Props = { shape: 'checkbox' | 'radio'; isSelected: boolean; isInvalid?: boolean };

export function SelectionIndicator({ shape, isSelected, isInvalid }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.indicator,
        styles[shape],
        isInvalid && styles.invalid,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && <Icon name="checkmark-sharp" size={16} color="textOnBrand" />}
    </View>
  );
}

export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.selected]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checkbox: { borderRadius: radii.checkbox },
  radio: { borderRadius: radii.pill },
  invalid: { borderColor: colors.statusErrorText },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.gapLine,
    padding: spacing.gapLine,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
}));
