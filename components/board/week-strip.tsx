import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';

import { WeekdayLabels, WeekRow, type CalendarProps } from '@/components/plan/week-row';
import { WeekContainer } from '@/components/ui/week-container';
import { useWeekStartsOn } from '@/hooks/use-formatter';
import { usePlanSessions } from '@/hooks/use-plan';
import { useToday } from '@/hooks/use-today';
import { getWeekday, getWeekStart, listDates } from '@/lib/dates/date-key';

export function WeekStrip(props: Pick<CalendarProps, 'selectedDate' | 'onSelect'>): ReactNode {
  const today = useToday();
  const sessions = usePlanSessions();
  const dates = listDates(getWeekStart(today, useWeekStartsOn()), daysInWeek);
  return (
    <WeekContainer gap="gapLine">
      <WeekdayLabels highlightedWeekday={getWeekday(today)} />
      <WeekRow dates={dates} sessions={sessions} today={today} {...props} />
    </WeekContainer>
  );
}
