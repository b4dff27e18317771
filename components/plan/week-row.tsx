import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
          style={styles.label}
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

export function WeekRow({
  dates,
  sessions,
  today,
  selectedDate,
  onSelect,
}: CalendarProps & { dates: DateKey[] }): ReactNode {
  const days = dates.map((date) => ({
    date,
    sessions: sessions.filter(({ scheduledDate }) => scheduledDate === date),
  }));
  return (
    <Row>
      {days.map((day) => (
        <DayCell
          key={day.date}
          {...day}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          onSelect={onSelect}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flex: 1 } });
