import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassRow } from '@/components/classes/class-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlanSessions, type SessionWithClass } from '@/hooks/use-plan';
import { closePlayer } from '@/lib/player/player-store';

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
