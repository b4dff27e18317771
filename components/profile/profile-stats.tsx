import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui/stat-row';
import { useMemberData } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { useWeekStreak } from '@/hooks/use-week-streak';
import { sumActivity } from '@/lib/history/activity';

export function ProfileStats(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { classCount, minutes } = sumActivity(useMemberData((data) => data.history.coaches));
  const { weekCount } = useWeekStreak();
  return (
    <StatRow
      stats={[
        { value: formatNumber(classCount), label: t('profile.classes', { count: classCount }) },
        { value: formatNumber(minutes), label: t('history.minutes') },
        { value: formatNumber(weekCount), label: t('profile.weekStreak', { count: weekCount }) },
      ]}
    />
  );
}
