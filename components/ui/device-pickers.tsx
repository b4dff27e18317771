import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { formatDateKey, parseTimeOfDay, toLocalDate, toTimeOfDay } from '@/lib/dates/date-key';
import type { PickerProps, Pickers } from '@/lib/services/pickers';

type Props = {
  mode: 'date' | 'time';
  label: string;
  formattedValue: string;
  value: Date;
  onChange: (value: Date) => void;
};

/** iOS shows its picker inline. Android's is a dialog, which a row opens. */
function SystemPicker({ mode, label, formattedValue, value, onChange }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const { locale } = useFormatter();
  const options = { mode, value, onValueChange: (_: unknown, date: Date) => onChange(date) };
  return (
    <Card>
      {Platform.OS === 'android' ? (
        <ListRow
          title={formattedValue}
          subtitle={label}
          leading={<IconTile name={mode === 'date' ? 'calendar-outline' : 'time-outline'} />}
          onPress={() => DateTimePickerAndroid.open(options)}
        />
      ) : (
        <DateTimePicker
          {...options}
          accessibilityLabel={label}
          locale={locale}
          display={mode === 'date' ? 'inline' : 'spinner'}
          accentColor={colors.brandFill}
          themeVariant={isDark ? 'dark' : 'light'}
          style={styles.picker}
        />
      )}
    </Card>
  );
}

function DatePicker({ label, value, onChange }: PickerProps): ReactNode {
  const { formatDateLabel } = useFormatter();
  return (
    <SystemPicker
      mode="date"
      label={label}
      formattedValue={formatDateLabel(value, 'full')}
      value={toLocalDate(value)}
      onChange={(date) => onChange(formatDateKey(date))}
    />
  );
}

function TimePicker({ label, value, onChange }: PickerProps): ReactNode {
  const { formatTime } = useFormatter();
  return (
    <SystemPicker
      mode="time"
      label={label}
      formattedValue={formatTime(value)}
      value={parseTimeOfDay(value)}
      onChange={(date) => onChange(toTimeOfDay(date))}
    />
  );
}

export const devicePickers: Pickers = { DatePicker, TimePicker };

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
