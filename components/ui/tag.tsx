import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { Discipline } from '@/lib/api/generated';

const TONE_COLORS = {
  neutral: { text: 'textDefault', tint: 'controlBackground' },
  brand: { text: 'brandText', tint: 'brandTint' },
  primary: { text: 'textOnBrand', tint: 'brandFill' },
  success: { text: 'statusSuccessText', tint: 'statusSuccessTint' },
  overArtwork: { text: 'textOnWhite', tint: 'white' },
} satisfies Record<string, { text: ColorName; tint: ColorName }>;

type Props = {
  label: string;
  tone?: keyof typeof TONE_COLORS;
  /** Takes the discipline's colours instead of those of `tone`. */
  discipline?: Discipline;
  icon?: IconName;
  leading?: ReactNode;
};

export function Tag({ label, tone = 'neutral', discipline, icon, leading }: Props): ReactNode {
  const { colors, disciplines } = useTheme();
  const names = TONE_COLORS[tone];
  const { text, tint } = discipline
    ? disciplines[discipline]
    : { text: colors[names.text], tint: colors[names.tint] };
  return (
    <Row gap="gapTight" style={[styles.tag, { backgroundColor: tint }]}>
      {leading}
      {icon && <Icon name={icon} size={14} color={names.text} />}
      <Text variant="labelSmall" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    minHeight: sizes.tag,
    paddingHorizontal: spacing.gapStack,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
