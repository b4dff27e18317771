import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { ClassMetadata } from '@/components/classes/class-metadata';
import { SessionMenuButton, SessionPlayButton } from '@/components/plan/session-controls';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import type { SessionWithClass } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';

type Props = { session: SessionWithClass; footer?: ReactNode };

/** A pending or done session. */
export function PlannedClassCard({ session, footer }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel, formatTime } = useFormatter();
  const navigation = useAppNavigation();
  const { isNarrow } = useLayout();
  const today = useToday();
  const { id, classId, classItem, scheduledDate } = session;
  const isDone = session.status === 'done';
  const day =
    scheduledDate === today ? t('common.today') : formatDateLabel(scheduledDate, 'weekday');
  const duration = t('common.minutes', { count: classItem.durationMin });
  const openClass = (): void => navigation.navigate('ClassDetail', { classId, sessionId: id });
  return (
    <Card>
      {/* The title below is the accessible control for the same action. */}
      <Touchable aria-hidden accessible={false} tabIndex={-1} onPress={openClass}>
        <ClassCover classItem={classItem} isLarge />
      </Touchable>
      <Row gap="gapStack" style={styles.details}>
        <Touchable onPress={openClass} style={styles.title}>
          <Text variant="sectionTitle" numberOfLines={3}>
            {classItem.title}
          </Text>
          <ClassMetadata
            classItem={classItem}
            details={isNarrow ? [duration] : [duration, classItem.coachName]}
          />
        </Touchable>
        {isDone ? (
          <Icon name="checkmark-circle" size={sizes.touchTarget} color="statusSuccessText" />
        ) : (
          <SessionPlayButton session={session} size={sizes.buttonLarge} />
        )}
      </Row>
      <Row justify="space-between" style={styles.overlay}>
        <Tag
          tone="overArtwork"
          icon={isDone ? 'checkmark-sharp' : 'time-outline'}
          label={
            isDone
              ? t('plan.statuses.done')
              : t('board.dayAndTime', { day, time: formatTime(session.time) })
          }
        />
        {!isDone && <SessionMenuButton session={session} isOverArtwork />}
      </Row>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.insetCard, paddingVertical: spacing.gapStack },
  title: { flex: 1, gap: spacing.gapLine },
  overlay: {
    position: 'absolute',
    top: spacing.gapInline,
    left: spacing.gapStack,
    right: spacing.gapInline,
    minHeight: sizes.touchTarget,
    pointerEvents: 'box-none',
  },
});
