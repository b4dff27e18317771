import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

type Props = { name: IconName; size?: number; color?: ColorName };

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textDefault' }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

const TILE_COLORS = {
  brand: { color: 'brandText', background: 'brandTint' },
  neutral: { color: 'textStrong', background: 'controlBackground' },
  destructive: { color: 'statusErrorText', background: 'statusErrorTint' },
} as const;

type TileProps = { name: IconName; tone?: keyof typeof TILE_COLORS };

export function IconTile({ name, tone = 'brand' }: TileProps): ReactNode {
  const { colors } = useTheme();
  const { color, background } = TILE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={name} size={20} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
