import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BoardHeader } from '@/components/board/board-header';
import { DayAgenda } from '@/components/board/day-agenda';
import { Greeting } from '@/components/board/greeting';
import { WeekStrip } from '@/components/board/week-strip';
import { BoardMenuSection } from '@/components/nutrition/board-menu-section';
import { NewPlanCard } from '@/components/plan/new-plan-card';
import { PlanProgressSummary } from '@/components/plan/plan-progress';
import { UpcomingSessions } from '@/components/plan/upcoming-sessions';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Card } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { TwoColumns } from '@/components/ui/two-columns';
import { HydrationCard } from '@/components/wellbeing/hydration-card';
import { MoodCard } from '@/components/wellbeing/mood-card';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import { usePlan } from '@/hooks/use-plan';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { useToday } from '@/hooks/use-today';
import { getPlanProgress } from '@/lib/plan/progress';
import { listPendingSessions } from '@/lib/plan/sessions';

export function BoardScreen(): ReactNode {
  const { t } = useTranslation();
  const { isWide, isLandscape } = useLayout();
  const navigation = useAppNavigation();
  const plan = usePlan();
  const today = useToday();
  const [selectedDate, selectDate] = useSelectedDate();

  const progress = plan && getPlanProgress(plan, today);
  const isInProgress = plan !== null && listPendingSessions(plan).length > 0;
  const planLink = {
    label: t('board.seePlan'),
    onPress: () => navigation.navigate('Plan', { screen: 'Home', pop: true }),
  };
  const weekStrip = <WeekStrip selectedDate={selectedDate} onSelect={selectDate} />;
  const summary = progress && <PlanProgressSummary progress={progress} />;

  return (
    <Screen header={<BoardHeader />}>
      <ScreenScroll isFullWidth refreshControl={<SyncRefreshControl />}>
        <SyncBanner />
        <TwoColumns
          primary={
            <>
              <Greeting isNewUser={plan === null} />
              {isInProgress && !isWide && weekStrip}
              {isInProgress ? (
                <DayAgenda date={selectedDate} summary={!isWide && summary} />
              ) : (
                <NewPlanCard doneCount={progress?.doneCount} />
              )}
              {isWide && <UpcomingSessions columnCount={isLandscape ? 4 : 2} action={planLink} />}
            </>
          }
          secondary={
            <>
              {isInProgress && isWide && (
                <Card isPadded>
                  {weekStrip}
                  {summary}
                </Card>
              )}
              <HydrationCard />
              <MoodCard title={t('wellbeing.moodTitle')} />
              <BoardMenuSection />
            </>
          }
        />
      </ScreenScroll>
    </Screen>
  );
}
