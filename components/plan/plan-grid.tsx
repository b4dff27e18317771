import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisciplineDot } from '@/components/classes/discipline-dot';
import { WeekdayLabels, WeekRow, type CalendarProps } from '@/components/plan/week-row';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WeekContainer } from '@/components/ui/week-container';
import { spacing } from '@/constants/theme';
import { useWeekStartsOn } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { listCalendarWeeks, type DateKey } from '@/lib/dates/date-key';
import { getPlanWeekIndex } from '@/lib/plan/progress';

function Legend({ sessions }: Pick<CalendarProps, 'sessions'>): ReactNode {
  const { t } = useTranslation();
  const disciplines = new Set(sessions.map(({ classItem }) => classItem.disciplineId));
  return (
    <Row aria-hidden wrap justify="center" style={styles.legend}>
      {[...disciplines].map((discipline) => (
        <Row key={discipline} gap="gapTight">
          <DisciplineDot discipline={discipline} />
          <Text variant="bodySmall" color="textSubtle">
            {t(`classes.disciplines.${discipline}`)}
          </Text>
        </Row>
      ))}
      {sessions.some(({ status }) => status === 'skipped' || status === 'missed') && (
        <Text variant="bodySmall" color="textSubtle" style={styles.struckThrough}>
          {t('plan.statuses.skipped')}
        </Text>
      )}
    </Row>
  );
}

type Props = CalendarProps & { firstDate: DateKey; lastDate: DateKey };

export function PlanGrid({ firstDate, lastDate, ...calendar }: Props): ReactNode {
  const { t } = useTranslation();
  const hasWeekLabels = !useLayout().isNarrow;
  const labelWidth = hasWeekLabels ? spacing.insetTablet : 0;
  const weeks = listCalendarWeeks(firstDate, lastDate, useWeekStartsOn());
  const currentWeekIndex = getPlanWeekIndex(firstDate, calendar.today);
  return (
    <WeekContainer labelWidth={labelWidth}>
      <View style={[styles.weekdays, { paddingLeft: labelWidth }]}>
        <WeekdayLabels />
      </View>
      {weeks.map((dates, weekIndex) => (
        <Row key={dates[0]}>
          {/* A row is labelled with the plan week that starts in it, so a last partial row has no label. */}
          {hasWeekLabels && (
            <Text
              aria-hidden
              variant="labelSmall"
              color={weekIndex === currentWeekIndex ? 'brandText' : 'textSubtle'}
              allowFontScaling={false}
              style={[styles.weekLabel, { width: labelWidth }]}
            >
              {weekIndex <= getPlanWeekIndex(firstDate, lastDate) &&
                t('plan.weekAbbreviation', { number: weekIndex + 1 })}
            </Text>
          )}
          <Column flex>
            <WeekRow
              dates={dates.map((date) => (date >= firstDate && date <= lastDate ? date : null))}
              {...calendar}
            />
          </Column>
        </Row>
      ))}
      <Legend sessions={calendar.sessions} />
    </WeekContainer>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.gapTight },
  weekLabel: { paddingBottom: spacing.gapInline },
  legend: { columnGap: spacing.gapInline, paddingTop: spacing.gapTight },
  struckThrough: { textDecorationLine: 'line-through' },
});
