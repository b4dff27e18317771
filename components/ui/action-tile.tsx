import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

export const ACTION_ICON_SIZE = 22;
const TILE_MIN_HEIGHT = 62;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  /** Drawn instead of `icon`, `ACTION_ICON_SIZE` points high. */
  graphic?: ReactNode;
  isActive?: boolean;
};

/** An icon above a label. Tiles in a `Row` with `align="stretch"` share its width equally. */
export function ActionTile({ label, icon, graphic, isActive, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const color = isActive ? 'brandText' : 'textStrong';
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.tile, isActive && styles.active, style]}
    >
      {graphic ?? (icon && <Icon name={icon} size={ACTION_ICON_SIZE} color={color} />)}
      <Text
        variant="labelSmall"
        color={color}
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flex: 1,
    minHeight: TILE_MIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gapTight,
    paddingVertical: spacing.gapInline,
    paddingHorizontal: spacing.gapTight,
    borderRadius: radii.button,
    backgroundColor: colors.controlBackground,
  },
  active: { backgroundColor: colors.brandTint },
}));
