import { useTranslation } from 'react-i18next';

import { usePlan } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';
import { useWeekStreak } from '@/hooks/use-week-streak';
import type { ClassItem } from '@/lib/api/generated';
import type { Stat } from '@/lib/history/activity';
import { getPlanProgress } from '@/lib/plan/progress';

/** Returns the class's duration, the plan's progress if a session is done, and the streak. */
export function useCompletionStats(classItem: ClassItem): Stat[] {
  const { t } = useTranslation();
  const plan = usePlan();
  const today = useToday();
  const { weekCount } = useWeekStreak();
  const duration = { value: String(classItem.durationMin), label: t('player.summary.minutes') };
  const streak = {
    value: String(weekCount),
    label: t('player.summary.weekStreak', { count: weekCount }),
  };
  const progress = plan && getPlanProgress(plan, today);
  if (!progress?.doneCount) return [duration, streak];

  const planProgress = {
    value: String(progress.doneCount),
    unit: t('player.summary.ofTotal', { total: progress.sessionCount }),
    label: t('player.summary.classesDone', { count: progress.sessionCount }),
  };
  return [duration, planProgress, streak];
}
