import type { Plan } from '@/lib/api/generated';
import { toLocalDate, type DateKey } from '@/lib/dates/date-key';
import { listPendingSessions } from '@/lib/plan/sessions';

/** Returns each date that has a pending session whose reminder time is after `now`. */
export function listReminderDates(plan: Plan, now: Date): DateKey[] {
  const dates = new Set(listPendingSessions(plan).map(({ scheduledDate }) => scheduledDate));
  return [...dates].filter((date) => toLocalDate(date, plan.preferredTime) > now);
}
