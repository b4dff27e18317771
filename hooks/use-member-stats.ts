import { useTranslation } from 'react-i18next';

import { useMemberData } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { useWeekStreak } from '@/hooks/use-week-streak';
import { sumActivity, type Stat } from '@/lib/history/activity';

/** Returns the formatted totals of classes and minutes, and the current streak. */
export function useMemberStats(): Stat[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { classCount, minutes } = sumActivity(useMemberData((data) => data.history.coaches));
  const { weekCount } = useWeekStreak();
  return [
    { value: formatNumber(classCount), label: t('profile.classes', { count: classCount }) },
    { value: formatNumber(minutes), label: t('history.minutes') },
    { value: formatNumber(weekCount), label: t('profile.weekStreak', { count: weekCount }) },
  ];
}
