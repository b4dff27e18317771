import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassRow } from '@/components/classes/class-row';
import { Divider } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import { Icon } from '@/components/ui/icon';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ProgramDetail } from '@/lib/api/generated';
import { listProgramClasses, type ProgramClass } from '@/lib/explore/programs';

const MAX_SEGMENT_COUNT = 4;

function ProgramClassRow({ sessionNumber, classItem }: ProgramClass): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const equipment = classItem.equipment.map((name) => t(`classes.equipment.${name}`)).join(', ');
  return (
    <Touchable onPress={() => navigation.navigate('ClassDetail', { classId: classItem.id })}>
      <ClassRow
        classItem={classItem}
        title={`${sessionNumber}. ${classItem.title}`}
        trailing={<Icon name="chevron-forward" size={18} color="textSubtle" />}
        style={styles.row}
      >
        <Text variant="bodySmall" color="textSubtle">
          {t('common.minutes', { count: classItem.durationMin })}
          {' · '}
          {equipment || t('explore.noEquipment')}
        </Text>
      </ClassRow>
    </Touchable>
  );
}

export function ProgramWeeks({ program }: { program: ProgramDetail }): ReactNode {
  const { t } = useTranslation();
  const programClasses = listProgramClasses(program);
  const weeks = [...new Set(programClasses.map(({ week }) => week))];
  const [selectedWeek, setSelectedWeek] = useState(weeks[0]);
  const options = weeks.map((value) => ({ value, label: t('programs.week', { number: value }) }));
  return (
    <Column gap="gapTight">
      {options.length <= MAX_SEGMENT_COUNT ? (
        <SegmentedControl options={options} value={selectedWeek} onChange={setSelectedWeek} />
      ) : (
        <HorizontalScroll gap="gapInline" inset="columnInset">
          {options.map(({ value, label }) => (
            <Chip
              key={value}
              role="radio"
              label={label}
              isSelected={value === selectedWeek}
              onPress={() => setSelectedWeek(value)}
            />
          ))}
        </HorizontalScroll>
      )}
      <Column>
        {programClasses
          .filter(({ week }) => week === selectedWeek)
          .map((programClass, index) => (
            <Fragment key={programClass.sessionNumber}>
              {index > 0 && <Divider />}
              <ProgramClassRow {...programClass} />
            </Fragment>
          ))}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
