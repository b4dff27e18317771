import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassMetadata } from '@/components/classes/class-metadata';
import { ClassRow } from '@/components/classes/class-row';
import { Divider } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import type { DateKey } from '@/lib/dates/date-key';
import type { CompletedClass } from '@/lib/history/activity';

type Props = {
  completedClass: CompletedClass;
  /** The date of the row above. A month heading appears where the month changes. */
  previousDate: DateKey | undefined;
  today: DateKey;
};

export function CompletedClassRow({ completedClass, previousDate, today }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const navigation = useAppNavigation();
  const { classItem, date } = completedClass;
  const month = formatDateLabel(date, 'monthYear');
  const isSameMonth = previousDate && formatDateLabel(previousDate, 'monthYear') === month;
  const day = date === today ? t('common.today') : formatDateLabel(date, 'short');
  return (
    <View>
      {isSameMonth ? <Divider /> : <SectionHeader title={month} />}
      <ClassRow
        classItem={classItem}
        onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}
        style={styles.row}
      >
        <ClassMetadata classItem={classItem} />
        <Text variant="bodySmall" color="textSubtle">
          {`${day} · ${classItem.coachName}`}
        </Text>
      </ClassRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
