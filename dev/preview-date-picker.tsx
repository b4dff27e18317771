import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WeekContainer } from '@/components/ui/week-container';
import { radii, sizes, spacing } from '@/constants/theme';
import { useFormatter, useWeekStartsOn } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import {
  addDaysToKey,
  listCalendarWeeks,
  listWeekdays,
  formatDateKey,
  toLocalDate,
} from '@/lib/dates/date-key';
import type { PickerProps } from '@/lib/services/pickers';

export function PreviewDatePicker({ label, value, onChange }: PickerProps): ReactNode {
  const styles = useStyles();
  const { formatDateLabel, formatWeekday } = useFormatter();
  const weekStartsOn = useWeekStartsOn();
  const [monthStart, setMonthStart] = useState(`${value.slice(0, 7)}-01`);
  const previousMonth = formatDateKey(addMonths(toLocalDate(monthStart), -1));
  const nextMonth = formatDateKey(addMonths(toLocalDate(monthStart), 1));
  return (
    <WeekContainer role="group" aria-label={label}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={formatDateLabel(previousMonth, 'monthYear')}
          onPress={() => setMonthStart(previousMonth)}
        />
        <Text variant="label">{formatDateLabel(monthStart, 'monthYear')}</Text>
        <IconButton
          icon="chevron-forward"
          label={formatDateLabel(nextMonth, 'monthYear')}
          onPress={() => setMonthStart(nextMonth)}
        />
      </Row>
      <Row>
        {listWeekdays(weekStartsOn).map((weekday) => (
          <Text
            key={weekday}
            variant="labelSmall"
            color="textSubtle"
            isCentered
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      {listCalendarWeeks(monthStart, addDaysToKey(nextMonth, -1), weekStartsOn).map((week) => (
        <Row key={week[0]}>
          {week.map((date) => {
            const color = date >= monthStart && date < nextMonth ? 'textStrong' : 'textSubtle';
            return (
              <Touchable
                key={date}
                aria-label={formatDateLabel(date, 'full')}
                onPress={() => onChange(date)}
                style={[styles.day, date === value && styles.selectedDay]}
              >
                <Text color={date === value ? 'textOnBrand' : color}>
                  {formatDateLabel(date, 'day')}
                </Text>
              </Touchable>
            );
          })}
        </Row>
      ))}
    </WeekContainer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  weekday: { flex: 1, paddingVertical: spacing.gapTight },
  day: {
    flex: 1,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  selectedDay: { backgroundColor: colors.brandFill },
}));
