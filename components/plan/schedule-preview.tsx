import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassRow } from '@/components/classes/class-row';
import { RowGroup } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlanSessions } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';
import type { Plan } from '@/lib/api/generated';
import { reschedulePlan, type Schedule } from '@/lib/plan/scheduling';

const VISIBLE_SESSION_COUNT = 4;

export function SchedulePreview({ plan, schedule }: { plan: Plan; schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateLabel, formatTime } = useFormatter();
  const today = useToday();
  const rescheduled = reschedulePlan(plan, schedule, today);
  const newDates = new Map(
    rescheduled.sessions.map(({ id, scheduledDate }) => [id, scheduledDate]),
  );
  const upcoming = usePlanSessions()
    .filter(({ status, scheduledDate }) => status === 'pending' && scheduledDate > today)
    .map((session) => ({ ...session, newDate: newDates.get(session.id) ?? session.scheduledDate }));
  const movedCount = upcoming.filter(
    ({ scheduledDate, newDate }) => newDate !== scheduledDate,
  ).length;

  const sentences = [
    movedCount > 0 ? t('plan.preview.moved', { count: movedCount }) : t('plan.preview.noneMoved'),
    schedule.preferredTime !== plan.preferredTime &&
      t('plan.preview.newTime', { time: formatTime(schedule.preferredTime) }),
    rescheduled.endDate !== plan.endDate &&
      t('plan.preview.newEnd', { date: formatDate(rescheduled.endDate, 'dayMonth') }),
  ];
  return (
    <Column gap="gapInline">
      <Text role="heading" variant="sectionTitle">
        {t('plan.preview.title')}
      </Text>
      <Column aria-live="polite">
        <Text>{sentences.filter(Boolean).join(' ')}</Text>
      </Column>
      {upcoming.length > 0 && (
        <RowGroup isPanel>
          {upcoming
            .slice(0, VISIBLE_SESSION_COUNT)
            .map(({ id, classItem, scheduledDate, newDate }) => (
              <ClassRow key={id} classItem={classItem}>
                {newDate === scheduledDate ? (
                  <Text variant="bodySmall" color="textSubtle">
                    {t('plan.preview.unchanged', { date: formatDateLabel(scheduledDate, 'short') })}
                  </Text>
                ) : (
                  <Text variant="bodySmallStrong" color="brandText">
                    <Text variant="bodySmall" color="textSubtle" style={styles.previousDate}>
                      {formatDateLabel(scheduledDate, 'short')}
                    </Text>
                    {` → ${formatDateLabel(newDate, 'short')}`}
                  </Text>
                )}
              </ClassRow>
            ))}
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ previousDate: { textDecorationLine: 'line-through' } });
