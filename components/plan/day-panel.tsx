import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassRow } from '@/components/classes/class-row';
import { SessionMenuButton, SessionPlayButton } from '@/components/plan/session-controls';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import type { SessionWithClass } from '@/hooks/use-plan';
import type { DateKey } from '@/lib/dates/date-key';

function SessionRow({ session }: { session: SessionWithClass }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, classId, classItem, status } = session;
  const controls =
    status === 'pending' ? (
      <Row>
        <SessionPlayButton session={session} />
        <SessionMenuButton session={session} />
      </Row>
    ) : (
      <Tag label={t(`plan.statuses.${status}`)} tone={status === 'done' ? 'success' : 'neutral'} />
    );
  return (
    <Card>
      <ClassRow
        classItem={classItem}
        trailing={controls}
        onPress={() => navigation.navigate('ClassDetail', { classId, sessionId: id })}
      />
    </Card>
  );
}

type Props = { date: DateKey; isToday: boolean; sessions: SessionWithClass[] };

export function DayPanel({ date, isToday, sessions }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel, formatTime } = useFormatter();
  const pending = sessions.find(({ status }) => status === 'pending');
  const tagLabel = [isToday && t('common.today'), pending && formatTime(pending.time)]
    .filter(Boolean)
    .join(' · ');
  return (
    <Column gap="gapInline">
      <Row wrap justify="space-between" gap="gapTight">
        <Text role="heading" variant="header">
          {formatDateLabel(date, 'full')}
        </Text>
        {tagLabel !== '' && <Tag tone="brand" label={tagLabel} />}
      </Row>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
      {sessions.length === 0 && (
        <Card isPanel>
          <View style={styles.restDay}>
            <ListRow
              leading={<IconTile name="leaf-outline" />}
              title={t('plan.restDay')}
              subtitle={t('plan.nothingPlanned')}
            />
          </View>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // It has the height of a session row, so selecting another date does not resize the panel.
  restDay: { minHeight: sizes.rowCover + 2 * spacing.gapInline, justifyContent: 'center' },
});
