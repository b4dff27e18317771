import * as z from 'zod/mini';

import type { Plan } from '@/lib/api/generated';
import { getLatestDate, type DateKey } from '@/lib/dates/date-key';

export const MAX_PLAN_SESSIONS = 400;

export const scheduleSchema = z.object({
  trainingDays: z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1)),
  preferredTime: z.iso.time({ precision: -1 }),
});

/** Returns true if Move and Add to plan accept `date`. */
export function isInEditableWindow(plan: Plan, date: DateKey, today: DateKey): boolean {
  return date >= getLatestDate(today, plan.startDate) && date <= plan.endDate;
}

/** Returns true if putting a class on `date` would stack it on a pending or done one. */
export function hasClassOnDate(plan: Plan, date: DateKey): boolean {
  return plan.sessions.some(
    ({ scheduledDate, status }) =>
      scheduledDate === date && (status === 'pending' || status === 'done'),
  );
}
