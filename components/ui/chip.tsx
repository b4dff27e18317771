import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  icon?: IconName;
  leading?: ReactNode;
};

/** The pill has transparent padding up to the touch target, so wrapped rows need no row gap. */
export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  icon,
  leading,
}: Props): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'textOnBrand' : 'textDefault';
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="labelMedium" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gapInline },
  target: { minWidth: sizes.touchTarget, paddingVertical: spacing.gapTight },
  pill: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gapInline,
    paddingHorizontal: spacing.gapStack,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
    backgroundColor: colors.controlBackground,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));
