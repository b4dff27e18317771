import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const VARIANT_COLORS = {
  primary: { background: 'brandFill', content: 'textOnBrand' },
  tonal: { background: 'brandTint', content: 'brandText' },
  neutral: { background: 'controlBackground', content: 'textStrong' },
  hydration: { background: 'hydrationTint', content: 'hydrationText' },
  destructive: { background: 'destructiveFill', content: 'white' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  disabled,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = VARIANT_COLORS[disabled ? 'neutral' : variant];
  const color = disabled ? 'textSubtle' : content;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...props}
      disabled={disabled || isLoading}
      style={[styles.base, styles[size], { backgroundColor: colors[background] }, style]}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === 'large' ? 'label' : 'labelMedium'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = Omit<TouchableProps, 'children'> & { label: string; color?: ColorName };

export function TextButton({
  label,
  color = 'brandText',
  style,
  ...props
}: TextButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.base, style]}>
      <Text
        variant="labelMedium"
        color={props.disabled ? 'textSubtle' : color}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gapInline,
    paddingVertical: spacing.gapTight,
  },
  large: {
    minHeight: sizes.buttonLarge,
    borderRadius: radii.button,
    paddingHorizontal: spacing.insetCard,
  },
  small: { borderRadius: radii.control, paddingHorizontal: spacing.gapStack },
  label: { flexShrink: 1 },
});
