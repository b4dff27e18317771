import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WeekContainer } from '@/components/ui/week-container';
import { radii, spacing } from '@/constants/theme';
import { useFormatter, useWeekStartsOn } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { toggleItem } from '@/lib/collections';
import { listWeekdays } from '@/lib/dates/date-key';

type DayProps = { weekday: number; isSelected: boolean; onPress: () => void };

function WeekdayCheckbox({ weekday, isSelected, onPress }: DayProps): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatWeekday(weekday, 'weekday')}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.day, isSelected && styles.selected]}>
        <Text
          variant="bodySmallStrong"
          color={isSelected ? 'textOnBrand' : 'textDefault'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatWeekday(weekday, 'weekdayShort')}
        </Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={18}
          color={isSelected ? 'textOnBrand' : 'textSubtle'}
        />
      </View>
    </Touchable>
  );
}

type Props = { value: number[]; onChange: (value: number[]) => void; detail?: string };

export function TrainingDaysField({ value, onChange, detail }: Props): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const weekdays = listWeekdays(useWeekStartsOn());
  const summary = [t('plan.daysPerWeek', { count: value.length }), !isNarrow && detail]
    .filter(Boolean)
    .join(' · ');
  return (
    <View>
      <SectionHeader
        title={t('plan.trainingDays')}
        detail={value.length > 0 ? summary : undefined}
      />
      <WeekContainer>
        <Row>
          {weekdays.map((weekday) => (
            <WeekdayCheckbox
              key={weekday}
              weekday={weekday}
              isSelected={value.includes(weekday)}
              onPress={() => onChange(toggleItem(value, weekday).sort())}
            />
          ))}
        </Row>
      </WeekContainer>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flex: 1, paddingHorizontal: spacing.gapLine },
  day: {
    alignItems: 'center',
    gap: spacing.gapTight,
    paddingVertical: spacing.gapStack,
    borderRadius: radii.button,
    backgroundColor: colors.controlBackground,
  },
  selected: { backgroundColor: colors.brandFill },
}));
