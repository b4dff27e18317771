import type { ReactNode } from 'react';

import { CoachesSection } from '@/components/history/coaches-section';
import { MoodTrendCard } from '@/components/history/mood-trend-card';
import { StreakCard } from '@/components/history/streak-card';
import { WaterTrendCard } from '@/components/history/water-trend-card';
import { WeeklyMinutesCard } from '@/components/history/weekly-minutes-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { ScreenScroll } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { useLayout } from '@/hooks/use-layout';

export function HistoryOverview(): ReactNode {
  const { isNarrow } = useLayout();
  return (
    <ScreenScroll refreshControl={<SyncRefreshControl />}>
      <SyncBanner />
      <WeeklyMinutesCard />
      <StreakCard />
      <Column gap="gapStack" style={{ flexDirection: isNarrow ? 'column' : 'row' }}>
        <Column flex={!isNarrow}>
          <MoodTrendCard />
        </Column>
        <Column flex={!isNarrow}>
          <WaterTrendCard />
        </Column>
      </Column>
      <CoachesSection />
    </ScreenScroll>
  );
}
