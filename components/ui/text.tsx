import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { fontFamilies, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

/** The largest text scale for labels whose box cannot grow, such as calendar cells. */
export const COMPACT_FONT_SCALE = 1.25;
const MAX_FONT_SCALE = 2;

type Props = TextProps & {
  variant?: TextVariant;
  /** Defaults to `textDefault` for regular weights and `textStrong` for heavier ones. */
  color?: ColorName;
  isCentered?: boolean;
};

export function Text({
  variant = 'paragraph',
  color,
  isCentered,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const isRegular = typography[variant].fontFamily === fontFamilies.regular;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        styles[variant],
        { color: colors[color ?? (isRegular ? 'textDefault' : 'textStrong')] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
