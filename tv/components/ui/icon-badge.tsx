import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { darkTheme, radii, type ColorName } from '@/constants/theme';
import { tvSizes } from '@/tv/constants';

type Props = {
  icon: IconName;
  color: ColorName;
  background: ColorName;
  size?: number;
  style?: StyleProp<ViewStyle>;
};

export function IconBadge({
  icon,
  color,
  background,
  size = tvSizes.badge,
  style,
}: Props): ReactNode {
  const backgroundColor = darkTheme.colors[background];
  return (
    <Column
      align="center"
      justify="center"
      style={[{ width: size, height: size, borderRadius: radii.pill, backgroundColor }, style]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Column>
  );
}
