import type { ClassItem, HistoryTotals } from '@/lib/api/generated';
import { upsertItem } from '@/lib/collections';

/** Counts one completed class, at its full duration, as the server does. */
export function addToTotals(totals: HistoryTotals, classItem: ClassItem): HistoryTotals {
  const previous = totals.coaches.find(({ coachId }) => coachId === classItem.coachId);
  const coachTotal = {
    coachId: classItem.coachId,
    classCount: (previous?.classCount ?? 0) + 1,
    minutes: (previous?.minutes ?? 0) + classItem.durationMin,
  };
  return { ...totals, coaches: upsertItem(totals.coaches, coachTotal, 'coachId') };
}
