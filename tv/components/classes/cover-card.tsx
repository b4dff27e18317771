import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { Focusable, type FocusableProps } from '@/tv/components/focus/focusable';
import { scrollTransition, tvSizes } from '@/tv/constants';

export type CardProps = Pick<FocusableProps, 'onPress' | 'onFocus' | 'style'>;

type Props = CardProps & {
  title: string;
  subtitle: ReactNode;
  renderCover: (isFocused: boolean) => ReactNode;
};

export function CoverCard({ title, subtitle, renderCover, style, ...props }: Props): ReactNode {
  return (
    <Focusable {...props} style={[styles.card, style]}>
      {(isFocused) => (
        <>
          <View style={[styles.cover, isFocused && styles.focusedCover]}>
            {renderCover(isFocused)}
            {isFocused && <View style={[StyleSheet.absoluteFill, styles.focusBorder]} />}
          </View>
          <Text variant="tvLabel" color={isFocused ? 'white' : 'textDefault'} numberOfLines={1}>
            {title}
          </Text>
          <Text variant="tvMetadata" color="textSubtle" numberOfLines={1}>
            {subtitle}
          </Text>
        </>
      )}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  card: { width: tvSizes.cardWidth, gap: spacing.gapLine },
  cover: {
    ...scrollTransition,
    height: tvSizes.cardHeight,
    marginBottom: spacing.insetCard,
    overflow: 'hidden',
    borderRadius: radii.hero,
  },
  focusedCover: { transform: [{ scale: 1.08 }] },
  focusBorder: {
    borderWidth: tvSizes.focusBorder,
    borderColor: darkTheme.colors.white,
    borderRadius: radii.hero,
    // Separates the border from a pale cover.
    boxShadow: `inset 0 0 0 ${spacing.gapTight}px ${darkTheme.colors.screenBackground}`,
  },
});
