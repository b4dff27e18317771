import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useIsEntitled } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import type { MealPlan } from '@/lib/api/generated';
import { getMealPlanOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { addDaysToKey, type DateKey } from '@/lib/dates/date-key';
import { getMenuWeekStart } from '@/lib/nutrition/menu';
import { menusQuery, type Menus } from '@/lib/nutrition/queries';

type LoadState = Pick<UseQueryResult, 'error' | 'refetch'>;

/** Without an entitlement `menus` is undefined, even if some are stored. */
export function useMenus(): LoadState & { menus: Menus | undefined } {
  const isEntitled = useIsEntitled();
  const { data, error, refetch } = useQuery({ ...menusQuery, enabled: isEntitled });
  return { menus: isEntitled ? data : undefined, error, refetch };
}

/** `plan` is undefined until it has loaded, and null if the week of `date` has no menu. */
export function useMealPlan(date: DateKey): LoadState & { plan: MealPlan | null | undefined } {
  const { menus, ...menusState } = useMenus();
  const weekStart = getMenuWeekStart(date);
  const week = menus?.weeks.find((candidate) => candidate.weekStart === weekStart);
  const offlinePlan = menus?.offlinePlans.find(({ id }) => id === week?.id);
  const needsRequest = week !== undefined && offlinePlan === undefined;
  const { data, error, refetch } = useQuery({
    ...getMealPlanOptions({ path: { id: week?.id ?? 0 } }),
    enabled: needsRequest,
  });
  return needsRequest
    ? { plan: data, error, refetch }
    : { plan: menus && (offlinePlan ?? null), ...menusState };
}

/** Returns a function that formats a menu's week, such as "25 to 31 January". */
export function useWeekFormatter(): (weekStart: DateKey) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (weekStart) => {
    const weekEnd = addDaysToKey(weekStart, daysInWeek - 1);
    const isSameMonth = formatDate(weekStart, 'monthShort') === formatDate(weekEnd, 'monthShort');
    const isDayFirst = /^\d/.test(formatDate(weekEnd, 'dayMonth'));
    const sharesMonthName = isSameMonth && isDayFirst;
    return t('common.dateRange', {
      start: formatDate(weekStart, sharesMonthName ? 'day' : 'dayMonthShort'),
      end: formatDate(weekEnd, sharesMonthName ? 'dayMonth' : 'dayMonthShort'),
    });
  };
}
