import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Stat } from '@/lib/history/activity';

type Props = { stats: Stat[] };

export function StatRow({ stats }: Props): ReactNode {
  const styles = useStyles();
  const textProps = { isCentered: true, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
  return (
    <Card isPanel style={styles.card}>
      {stats.map(({ value, unit, label }, index) => (
        <Column key={label} accessible flex style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="title" {...textProps}>
            {value}
            {unit ? (
              <Text variant="bodySmallStrong" color="textSubtle" {...textProps}>{` ${unit}`}</Text>
            ) : null}
          </Text>
          <Text variant="bodySmall" color="textSubtle" {...textProps}>
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingVertical: spacing.gapStack },
  stat: { paddingHorizontal: spacing.gapTight },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
