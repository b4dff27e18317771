import { addMinutes } from 'date-fns/addMinutes';
import { minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { parseTimeOfDay, toTimeOfDay } from '@/lib/dates/date-key';
import type { PickerProps } from '@/lib/services/pickers';

const MINUTE_STEP = 15;

function addMinutesToTime(time: string, minuteCount: number): string {
  return toTimeOfDay(addMinutes(parseTimeOfDay(time), minuteCount));
}

function TimeStepRow({
  value,
  onChange,
  direction,
}: PickerProps & { direction: -1 | 1 }): ReactNode {
  const styles = useStyles();
  const [hour, minute] = value.split(':');
  const [steppedHour] = addMinutesToTime(value, direction * minutesInHour).split(':');
  const [, steppedMinute] = addMinutesToTime(value, direction * MINUTE_STEP).split(':');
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

export function PreviewTimePicker(props: PickerProps): ReactNode {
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
}));
