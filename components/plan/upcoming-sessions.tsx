import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassTile } from '@/components/classes/class-tile';
import { SectionHeader } from '@/components/ui/section-header';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { usePlanSessions } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';

const VISIBLE_SESSION_COUNT = { portrait: 8, landscape: 4 };

type Props = { columnCount: number; action?: { label: string; onPress: () => void } };

export function UpcomingSessions({ columnCount, action }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const navigation = useAppNavigation();
  const { isLandscape } = useLayout();
  const today = useToday();
  const sessions = usePlanSessions().filter(
    ({ status, scheduledDate }) => status === 'pending' && scheduledDate > today,
  );
  if (sessions.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('plan.comingUp')} action={action} />
      <Row wrap align="flex-start" style={styles.grid}>
        {sessions
          .slice(0, VISIBLE_SESSION_COUNT[isLandscape ? 'landscape' : 'portrait'])
          .map(({ id, classId, classItem, scheduledDate }) => (
            <ClassTile
              key={id}
              classItem={classItem}
              details={[formatDateLabel(scheduledDate, 'short')]}
              onPress={() => navigation.navigate('ClassDetail', { classId, sessionId: id })}
              style={[styles.tile, { width: `${100 / columnCount}%` }]}
            />
          ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.gapStack / 2 },
  tile: { padding: spacing.gapStack / 2 },
});
