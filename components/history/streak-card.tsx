import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWeekStreak } from '@/hooks/use-week-streak';

const WEEKS_IN_YEAR = 52;

export function StreakCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const { weekCount, startDate } = useWeekStreak();
  const hasStreak = weekCount > 0;
  const date = formatDate(startDate, weekCount < WEEKS_IN_YEAR ? 'dayMonth' : 'dayMonthYear');
  return (
    <Card accessible style={styles.card}>
      <ListRow
        leading={<Icon name={hasStreak ? 'flame' : 'flame-outline'} size={26} color="brandText" />}
        title={hasStreak ? t('history.streak', { count: weekCount }) : t('history.noStreak')}
        subtitle={hasStreak ? t('history.streakSince', { date }) : t('history.noStreakHint')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 0, backgroundColor: colors.brandTint },
}));
