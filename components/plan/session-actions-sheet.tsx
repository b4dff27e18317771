import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassRow } from '@/components/classes/class-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useLogWorkout } from '@/hooks/use-log-workout';
import { usePlan, type SessionWithClass } from '@/hooks/use-plan';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { getNextTrainingDate } from '@/lib/plan/scheduling';

type Props = { session: SessionWithClass; onMove: () => void; onClose: () => void };

export function SessionActionsSheet({ session, onMove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateLabel, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const plan = usePlan();
  const editPlan = usePlanEditor();
  const logWorkout = useLogWorkout();
  if (!plan) return null;

  const { id: sessionId, scheduledDate, classItem } = session;
  const { title } = classItem;
  const nextDate = getNextTrainingDate(plan, scheduledDate);

  function skipSession(): void {
    onClose();
    if (editPlan({ kind: 'skip', sessionId, date: scheduledDate, skippedRecordId: randomUUID() })) {
      showToast(t('plan.movedTo', { date: formatDate(nextDate, 'full') }));
    }
  }

  function openClassPicker(): void {
    onClose();
    navigation.navigate('ClassPicker', { sessionId });
  }

  async function markAsDone(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('plan.markDoneTitle'),
      message: t('plan.markDoneMessage', { title }),
      confirmLabel: t('plan.actions.markDone'),
    });
    if (isConfirmed) logWorkout({ classItem, startedFromSessionId: sessionId, secondsWatched: 0 });
  }

  async function removeSession(): Promise<void> {
    onClose();
    const isConfirmed = await requestConfirmation({
      title: t('plan.removeTitle'),
      message: t('plan.removeMessage', { title }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (isConfirmed) editPlan({ kind: 'remove', sessionId });
  }

  const actions = [
    { name: 'move', icon: 'calendar-outline', onPress: onMove },
    { name: 'skip', icon: 'play-skip-forward-outline', onPress: skipSession },
    { name: 'swap', icon: 'swap-horizontal-outline', onPress: openClassPicker },
    { name: 'markDone', icon: 'checkmark-outline', onPress: markAsDone },
    { name: 'remove', icon: 'trash-outline', onPress: removeSession },
  ] as const;

  return (
    <Sheet title={title} isHeaderHidden onClose={onClose}>
      <ClassRow classItem={classItem} style={{ padding: 0 }}>
        <Text variant="bodySmall" color="textSubtle">
          {[
            formatDateLabel(scheduledDate, 'short'),
            formatTime(session.time),
            t('common.minutes', { count: classItem.durationMin }),
          ].join(' · ')}
        </Text>
      </ClassRow>
      <RowGroup>
        {actions.map(({ name, icon, onPress }) => (
          <ListRow
            key={name}
            leading={<IconTile name={icon} tone={name === 'remove' ? 'destructive' : 'neutral'} />}
            title={t(`plan.actions.${name}`)}
            titleColor={name === 'remove' ? 'statusErrorText' : undefined}
            subtitle={t(`plan.actionHints.${name}`, { weekday: formatDate(nextDate, 'weekday') })}
            trailing={null}
            onPress={() => void onPress()}
          />
        ))}
      </RowGroup>
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
