import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayMenu, DayMenuSkeleton } from '@/components/nutrition/day-menu';
import { WeekSelector } from '@/components/nutrition/week-selector';
import { ScreenScroll } from '@/components/ui/screen';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { useAppNavigation } from '@/hooks/use-app-navigation';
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

function LockedMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="lock-closed-outline"
      title={t('nutrition.menu.lockedTitle')}
      message={t('nutrition.menu.lockedMessage')}
      action={{ label: t('nutrition.join'), onPress: () => navigation.navigate('Paywall') }}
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
        <LockedMenu />
      )}
    </ScreenScroll>
  );
}
