import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useMemberStats } from '@/hooks/use-member-stats';
import { tvSizes } from '@/tv/constants';

export function MemberStats(): ReactNode {
  const stats = useMemberStats();
  return (
    <Row style={styles.panel}>
      {stats.map(({ value, label }, index) => (
        <Column key={label} align="center" style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="tvHeadline">{value}</Text>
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
