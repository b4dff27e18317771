import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WeekContainer } from '@/components/ui/week-container';
import { radii, sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useWeekFormatter } from '@/hooks/use-menus';
import { createThemedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import type { MealPlanSummary } from '@/lib/api/generated';
import { listDates, type DateKey } from '@/lib/dates/date-key';
import { getMenuWeekStart } from '@/lib/nutrition/menu';

type DayProps = { date: DateKey; isSelected: boolean; isToday: boolean; onPress: () => void };

function DayTab({ date, isSelected, isToday, onPress }: DayProps): ReactNode {
  const { formatDateLabel } = useFormatter();
  const styles = useStyles();
  const todayColor = isToday ? 'brandText' : undefined;
  const color = isSelected ? 'textOnBrand' : todayColor;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={formatDateLabel(date, 'full')}
      onPress={onPress}
      style={styles.dayTarget}
    >
      <Column align="center" style={[styles.day, isSelected && styles.selectedDay]}>
        <Text
          variant="labelSmall"
          color={color ?? 'textSubtle'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatDateLabel(date, 'weekdayShort')}
        </Text>
        <Text variant="label" color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDateLabel(date, 'day')}
        </Text>
      </Column>
    </Touchable>
  );
}

type Props = { weeks: MealPlanSummary[]; selectedDate: DateKey; onSelect: (date: DateKey) => void };

export function WeekSelector({ weeks, selectedDate, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatWeek = useWeekFormatter();
  const today = useToday();
  const weekStart = getMenuWeekStart(selectedDate);
  const previousWeek = weeks.filter((week) => week.weekStart < weekStart).at(-1);
  const nextWeek = weeks.find((week) => week.weekStart > weekStart);

  function selectWeek(week: MealPlanSummary): void {
    onSelect(week.weekStart === getMenuWeekStart(today) ? today : week.weekStart);
  }

  function renderArrow(direction: 'previous' | 'next', week?: MealPlanSummary): ReactNode {
    return (
      <IconButton
        icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
        label={t(`nutrition.menu.${direction}Week`)}
        color={week ? 'textDefault' : 'divider'}
        disabled={!week}
        onPress={() => week && selectWeek(week)}
      />
    );
  }

  return (
    <Column style={styles.selector}>
      <Row>
        {renderArrow('previous', previousWeek)}
        <Text role="heading" variant="label" isCentered style={styles.title}>
          {formatWeek(weekStart)}
        </Text>
        {renderArrow('next', nextWeek)}
      </Row>
      <WeekContainer>
        <Row role="tablist">
          {listDates(weekStart, daysInWeek).map((date) => (
            <DayTab
              key={date}
              date={date}
              isSelected={date === selectedDate}
              isToday={date === today}
              onPress={() => onSelect(date)}
            />
          ))}
        </Row>
      </WeekContainer>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  selector: { marginHorizontal: -spacing.gapInline, marginVertical: -spacing.gapInline },
  title: { flex: 1 },
  dayTarget: { flex: 1, alignItems: 'center' },
  day: { width: sizes.touchTarget, paddingVertical: spacing.gapInline, borderRadius: radii.button },
  selectedDay: { backgroundColor: colors.brandFill },
}));
