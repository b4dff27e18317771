import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DownloadWeekButton } from '@/components/downloads/download-week-button';
import { DayPanel } from '@/components/plan/day-panel';
import { NewPlanCard } from '@/components/plan/new-plan-card';
import { PlanGrid } from '@/components/plan/plan-grid';
import { PlanProgressHeading } from '@/components/plan/plan-progress';
import { UpcomingSessions } from '@/components/plan/upcoming-sessions';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { TwoColumns } from '@/components/ui/two-columns';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useEntitlementGuard } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { usePlan, usePlanSessions } from '@/hooks/use-plan';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useToday } from '@/hooks/use-today';
import type { Plan } from '@/lib/api/generated';
import { addDaysToKey } from '@/lib/dates/date-key';
import { getLastPlanDate, getPlanProgress } from '@/lib/plan/progress';

function PlanTools(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const guardEntitlement = useEntitlementGuard();
  const weekEnd = addDaysToKey(useToday(), daysInWeek);
  const weekClasses = usePlanSessions()
    .filter(({ status, scheduledDate }) => status === 'pending' && scheduledDate < weekEnd)
    .map(({ classItem }) => classItem);
  const buttonProps = { variant: 'neutral', size: 'small', style: styles.tool } as const;
  return (
    <Column gap="gapInline">
      <Row wrap gap="gapInline">
        <Button
          {...buttonProps}
          icon="time-outline"
          label={t('plan.editSchedule')}
          onPress={() => guardEntitlement(() => navigation.navigate('EditSchedule'))}
        />
        <Button
          {...buttonProps}
          icon="add"
          label={t('plan.addProgram')}
          onPress={() => guardEntitlement(() => navigation.navigate('Programs'))}
        />
      </Row>
      {weekClasses.length > 0 && <DownloadWeekButton classes={weekClasses} />}
    </Column>
  );
}

function PlanContent({ plan }: { plan: Plan }): ReactNode {
  const { isWide } = useLayout();
  const sessions = usePlanSessions();
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedDate();
  const progress = getPlanProgress(plan, today);
  const hasPendingSessions = sessions.some(({ status }) => status === 'pending');
  return (
    <TwoColumns
      primary={
        <>
          {!hasPendingSessions && <NewPlanCard doneCount={progress.doneCount} />}
          <PlanProgressHeading progress={progress} variant="title" />
          <PlanGrid
            plan={plan}
            sessions={sessions}
            today={today}
            selectedDate={selectedDate}
            onSelect={selectDate}
          />
          {!isWide && <Divider />}
        </>
      }
      secondary={
        <>
          <DayPanel
            date={selectedDate}
            isToday={selectedDate === today}
            sessions={sessions.filter(({ scheduledDate }) => scheduledDate === selectedDate)}
          />
          {plan.status === 'active' && <PlanTools />}
          {isWide && <UpcomingSessions columnCount={2} />}
        </>
      }
    />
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
      <ScreenScroll isFullWidth={plan !== null} refreshControl={<SyncRefreshControl />}>
        <SyncBanner />
        {plan ? <PlanContent plan={plan} /> : <NewPlanCard />}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
