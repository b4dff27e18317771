import { addMinutes } from 'date-fns/addMinutes';
import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useFormatter, useWeekStartsOn } from '@/hooks/use-formatter';
import { createThemedStyles } from '@/hooks/use-theme';
import {
  addDaysToKey,
  listCalendarWeeks,
  listWeekdays,
  toDateKey,
  toLocalDate,
  toTimeOfDay,
} from '@/lib/dates/date-key';
import type { PickerProps, Pickers } from '@/lib/services/pickers';

// The system pickers render nothing in a browser, so the preview draws its own.

const MINUTE_STEP = 15;

function offsetTime(time: string, minuteCount: number): string[] {
  return toTimeOfDay(addMinutes(toLocalDate('2023-01-15', time), minuteCount)).split(':');
}

function TimeStepRow({
  value,
  onChange,
  direction,
}: PickerProps & { direction: -1 | 1 }): ReactNode {
  const styles = useStyles();
  const [hour, minute] = value.split(':');
  const [steppedHour] = offsetTime(value, direction * 60);
  const [, steppedMinute] = offsetTime(value, direction * MINUTE_STEP);
  const steps = [
    { text: steppedHour, time: `${steppedHour}:${minute}` },
    { text: steppedMinute, time: `${hour}:${steppedMinute}` },
  ];
  return (
    <Row justify="center">
      {steps.map(({ text, time }, index) => (
        <Touchable key={index} aria-label={time} onPress={() => onChange(time)} style={styles.step}>
          <Text variant="article" color="textSubtle">
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

function TimePicker(props: PickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Card role="group" aria-label={props.label}>
      <TimeStepRow {...props} direction={-1} />
      <Text variant="headline" isCentered style={styles.selectedTime}>
        {props.value.replace(':', ' : ')}
      </Text>
      <TimeStepRow {...props} direction={1} />
    </Card>
  );
}

function DatePicker({ label, value, onChange }: PickerProps): ReactNode {
  const styles = useStyles();
  const { formatDateLabel, formatWeekday } = useFormatter();
  const weekStartsOn = useWeekStartsOn();
  const [monthStart, setMonthStart] = useState(`${value.slice(0, 7)}-01`);
  const previousMonth = toDateKey(addMonths(toLocalDate(monthStart), -1));
  const nextMonth = toDateKey(addMonths(toLocalDate(monthStart), 1));
  return (
    <Card role="group" aria-label={label} style={styles.calendar}>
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
    </Card>
  );
}

export const previewPickers: Pickers = { DatePicker, TimePicker };

const useStyles = createThemedStyles(({ colors }) => ({
  step: {
    width: sizes.buttonLarge,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedTime: {
    marginHorizontal: spacing.gapStack,
    paddingVertical: spacing.gapTight,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
  },
  calendar: { padding: spacing.gapTight },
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
