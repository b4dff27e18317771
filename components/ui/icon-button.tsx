import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const VARIANT_COLORS = {
  plain: { background: 'transparent', content: 'textDefault' },
  primary: { background: 'brandFill', content: 'textOnBrand' },
  neutral: { background: 'controlBackground', content: 'textStrong' },
  overArtwork: { background: 'white', content: 'textOnWhite' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  size?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  size,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const diameter = size ?? sizes.touchTarget;
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon name={icon} size={diameter / 2} color={color ?? content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
