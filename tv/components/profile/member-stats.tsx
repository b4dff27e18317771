import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useMemberData } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { useWeekStreak } from '@/hooks/use-week-streak';
import { sumActivity } from '@/lib/history/activity';
import { tvSizes } from '@/tv/constants';

export function MemberStats(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { classCount, minutes } = sumActivity(useMemberData((data) => data.history.coaches));
  const { weekCount } = useWeekStreak();
  const stats = [
    { value: classCount, label: t('profile.classes', { count: classCount }) },
    { value: minutes, label: t('history.minutes') },
    { value: weekCount, label: t('profile.weekStreak', { count: weekCount }) },
  ];
  return (
    <Row style={styles.panel}>
      {stats.map(({ value, label }, index) => (
        <Column key={label} align="center" style={[styles.stat, index > 0 && styles.divided]}>
          <Text variant="tvHeadline">{formatNumber(value)}</Text>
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
