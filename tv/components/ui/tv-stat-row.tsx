import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import type { Stat } from '@/lib/history/activity';
import { tvSizes } from '@/tv/constants';

export function TvStatRow({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Row style={styles.panel}>
      {stats.map(({ value, unit, label }, index) => (
        <Column key={label} align="center" style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="tvHeadline">
            {value}
            {unit ? <Text variant="tvLabel" color="textSubtle">{` ${unit}`}</Text> : null}
          </Text>
          <Text variant="tvBody" color="textSubtle">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    width: tvSizes.textMaxWidth,
    paddingVertical: spacing.gapTv,
    borderRadius: radii.sheet,
    backgroundColor: darkTheme.colors.panelBackground,
  },
  stat: { flexGrow: 1 },
  divided: { borderLeftWidth: 2, borderLeftColor: darkTheme.colors.divider },
});
