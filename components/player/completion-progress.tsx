import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassRow } from '@/components/classes/class-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlan, usePlanSessions, type SessionWithClass } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';
import { useWeekStreak } from '@/hooks/use-week-streak';
import type { ClassItem } from '@/lib/api/generated';
import { getPlanProgress } from '@/lib/plan/progress';
import { closePlayer } from '@/lib/player/player-store';

export function CompletionStats({ classItem }: { classItem: ClassItem }): ReactNode {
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
  if (!progress?.doneCount) return <StatRow stats={[duration, streak]} />;

  const planProgress = {
    value: String(progress.doneCount),
    unit: t('player.summary.ofTotal', { total: progress.sessionCount }),
    label: t('player.summary.classesDone', { count: progress.sessionCount }),
  };
  return <StatRow stats={[duration, planProgress, streak]} />;
}

export function NextSessionCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const navigation = useAppNavigation();
  const session = usePlanSessions().find(({ status }) => status === 'pending');

  function openSession({ id: sessionId, classId }: SessionWithClass): void {
    closePlayer();
    const params = {
      screen: 'ClassDetail',
      params: { classId, sessionId },
      initial: false,
    } as const;
    navigation.navigate('Tabs', { screen: 'Plan', params }, { pop: true });
  }

  if (!session) return null;
  return (
    <Card>
      <ClassRow
        classItem={session.classItem}
        onPress={() => openSession(session)}
        trailing={<Icon name="chevron-forward" size={18} color="textSubtle" />}
      >
        <Text variant="bodySmall" color="textSubtle">
          {t('player.summary.upNext', { date: formatDateLabel(session.scheduledDate, 'short') })}
        </Text>
      </ClassRow>
    </Card>
  );
}
