import { queryOptions } from '@tanstack/react-query';
import { daysInWeek } from 'date-fns/constants';
import { Image } from 'expo-image';

import {
  getMealPlan,
  listMealPlans,
  type MealPlan,
  type MealPlanSummary,
} from '@/lib/api/generated';
import { persistedQuery } from '@/lib/api/query-client';
import { addDaysToKey, getToday } from '@/lib/dates/date-key';
import { getMenuWeekStart } from '@/lib/nutrition/menu';

const MAX_LISTED_WEEKS = 100;

export type Menus = {
  /** The weeks that have a menu, earliest first. */
  weeks: MealPlanSummary[];
  /** This week's menu, and next week's so that it opens offline on Monday. */
  offlinePlans: MealPlan[];
};

async function fetchMenus({ signal }: { signal: AbortSignal }): Promise<Menus> {
  const { data: page } = await listMealPlans({ query: { limit: MAX_LISTED_WEEKS }, signal });
  const weeks = page.items.reverse();
  const thisWeekStart = getMenuWeekStart(getToday());
  const offlineWeekStarts = [thisWeekStart, addDaysToKey(thisWeekStart, daysInWeek)];
  const offlinePlans = await Promise.all(
    weeks
      .filter(({ weekStart }) => offlineWeekStarts.includes(weekStart))
      .map(async ({ id }) => (await getMealPlan({ path: { id }, signal })).data),
  );
  const thumbnailUrls = offlinePlans[0]?.recipes.map(({ thumbnailUrl }) => thumbnailUrl);
  if (thumbnailUrls?.length) void Image.prefetch(thumbnailUrls, 'disk');
  return { weeks, offlinePlans };
}

/** The key is constant, so each week overwrites the last and the stored cache cannot grow. */
export const menusQuery = queryOptions({
  ...persistedQuery,
  queryKey: ['menus'],
  queryFn: fetchMenus,
});
