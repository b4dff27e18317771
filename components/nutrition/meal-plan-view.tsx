import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayMenu, DayMenuSkeleton } from '@/components/nutrition/day-menu';
import { LockedMessage } from '@/components/nutrition/locked-message';
import { WeekSelector } from '@/components/nutrition/week-selector';
import { ScreenScroll } from '@/components/ui/screen';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useMealPlan, useMenus } from '@/hooks/use-menus';
import type { DateKey } from '@/lib/dates/date-key';

function SelectedDay({ date }: { date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const { plan, error, refetch } = useMealPlan(date);
  if (plan) return <DayMenu plan={plan} date={date} />;
  if (error)
    return <LoadError title={t('nutrition.menu.loadError')} error={error} onRetry={refetch} />;
  if (plan === undefined) return <DayMenuSkeleton />;
  return (
    <StateMessage
      icon="calendar-outline"
      title={t('nutrition.menu.emptyTitle')}
      message={t('nutrition.menu.emptyMessage')}
    />
  );
}

type Props = { selectedDate: DateKey; onSelect: (date: DateKey) => void };

export function MealPlanView({ selectedDate, onSelect }: Props): ReactNode {
  const isEntitled = useIsEntitled();
  const { menus } = useMenus();
  return (
    <ScreenScroll>
      {isEntitled ? (
        <>
          <WeekSelector
            weeks={menus?.weeks ?? []}
            selectedDate={selectedDate}
            onSelect={onSelect}
          />
          <SelectedDay date={selectedDate} />
        </>
      ) : (
        <LockedMessage subject="menu" />
      )}
    </ScreenScroll>
  );
}
