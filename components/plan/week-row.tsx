import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DayCell } from '@/components/plan/day-cell';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { useFormatter, useWeekStartsOn } from '@/hooks/use-formatter';
import type { SessionWithClass } from '@/hooks/use-plan';
import { listWeekdays, type DateKey } from '@/lib/dates/date-key';

export function WeekdayLabels({ highlightedWeekday }: { highlightedWeekday?: number }): ReactNode {
  const { formatWeekday } = useFormatter();
  const weekdays = listWeekdays(useWeekStartsOn());
  return (
    <Row aria-hidden>
      {weekdays.map((weekday) => (
        <Text
          key={weekday}
          variant="labelSmall"
          color={weekday === highlightedWeekday ? 'brandText' : 'textSubtle'}
          isCentered
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.column}
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </Text>
      ))}
    </Row>
  );
}

export type CalendarProps = {
  sessions: SessionWithClass[];
  today: DateKey;
  selectedDate: DateKey;
  onSelect: (date: DateKey) => void;
};

type WeekRowProps = CalendarProps & {
  /** Null leaves a column empty. */
  dates: (DateKey | null)[];
};

export function WeekRow({
  dates,
  sessions,
  today,
  selectedDate,
  onSelect,
}: WeekRowProps): ReactNode {
  return (
    <Row>
      {dates.map((date, index) => (
        <View key={index} style={styles.column}>
          {date !== null && (
            <DayCell
              date={date}
              sessions={sessions.filter(({ scheduledDate }) => scheduledDate === date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              onSelect={onSelect}
            />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
