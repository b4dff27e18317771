import { daysInWeek } from 'date-fns/constants';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadWeekButton } from '@/components/downloads/download-week-button';
import { DayPanel } from '@/components/plan/day-panel';
import { NewPlanCard } from '@/components/plan/new-plan-card';
import { PlanEditButtons } from '@/components/plan/plan-edit-buttons';
import { PlanGrid } from '@/components/plan/plan-grid';
import { PlanLayout } from '@/components/plan/plan-layout';
import { PlanProgressHeading } from '@/components/plan/plan-progress';
import { UpcomingSessions } from '@/components/plan/upcoming-sessions';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { usePlan, usePlanSessions } from '@/hooks/use-plan';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useToday } from '@/hooks/use-today';
import type { Plan } from '@/lib/api/generated';
import { addDaysToKey, clampDate } from '@/lib/dates/date-key';
import { getLastPlanDate, getPlanProgress } from '@/lib/plan/progress';

function PlanContent({ plan }: { plan: Plan }): ReactNode {
  const { isWide, isTall } = useLayout();
  const sessions = usePlanSessions();
  // One edit can change most cells, so the grid follows after the rest of the screen has responded.
  const gridSessions = useDeferredValue(sessions);
  const today = useToday();
  const lastDate = getLastPlanDate(plan);
  const [requestedDate, selectDate] = useSelectedDate();
  const selectedDate = clampDate(requestedDate, plan.startDate, lastDate);
  const progress = getPlanProgress(plan, today);
  const pendingSessions = sessions.filter(({ status }) => status === 'pending');
  const weekEnd = addDaysToKey(today, daysInWeek);
  const weekClasses = pendingSessions
    .filter(({ scheduledDate }) => scheduledDate < weekEnd)
    .map(({ classItem }) => classItem);
  const selectedSessions = sessions.filter(({ scheduledDate }) => scheduledDate === selectedDate);
  const isActive = plan.status === 'active';
  // On a phone, a completed plan leaves the room to `NewPlanCard` until a date is selected.
  const hasDetail = isWide || isActive || selectedDate === requestedDate;
  const editButtons = isActive && <PlanEditButtons />;
  const areButtonsInDetail = isWide || isTall;

  const detail = (
    <>
      <DayPanel date={selectedDate} isToday={selectedDate === today} sessions={selectedSessions} />
      {areButtonsInDetail && editButtons}
      {isWide && <UpcomingSessions columnCount={2} />}
    </>
  );
  return (
    <PlanLayout detail={hasDetail && detail}>
      {pendingSessions.length === 0 && <NewPlanCard doneCount={progress.doneCount} />}
      <PlanProgressHeading progress={progress} variant="title" />
      <PlanGrid
        firstDate={plan.startDate}
        lastDate={lastDate}
        sessions={gridSessions}
        today={today}
        selectedDate={selectedDate}
        onSelect={selectDate}
      />
      <Column gap="gapInline">
        {!areButtonsInDetail && editButtons}
        {weekClasses.length > 0 && <DownloadWeekButton classes={weekClasses} />}
      </Column>
    </PlanLayout>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const plan = usePlan();
  const dateStyle = useLayout().isNarrow ? 'dayMonthShort' : 'dayMonth';
  const dateRange = plan
    ? t('common.dateRange', {
        start: formatDate(plan.startDate, dateStyle),
        end: formatDate(getLastPlanDate(plan), dateStyle),
      })
    : undefined;
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Plan')} subtitle={dateRange} />}>
      {plan ? (
        <PlanContent plan={plan} />
      ) : (
        <PlanLayout>
          <NewPlanCard />
        </PlanLayout>
      )}
    </Screen>
  );
}
