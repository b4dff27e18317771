import { daysInWeek } from 'date-fns/constants';

import type { HydrationEntry, MoodEntry } from '@/lib/api/generated';
import { addDaysToKey, listDates, type DateKey } from '@/lib/dates/date-key';

/** The 7 days that end today. Days without an entry are null, and are left out of `average`. */
export type Trend = { days: { date: DateKey; value: number | null }[]; average: number | null };

function buildTrend(valuesByDate: Map<DateKey, number>, today: DateKey): Trend {
  const dates = listDates(addDaysToKey(today, 1 - daysInWeek), daysInWeek);
  const days = dates.map((date) => ({ date, value: valuesByDate.get(date) ?? null }));
  const values = days.flatMap(({ value }) => value ?? []);
  const total = values.reduce((sum, value) => sum + value, 0);
  return { days, average: values.length > 0 ? total / values.length : null };
}

export function getMoodTrend(entries: MoodEntry[], today: DateKey): Trend {
  return buildTrend(new Map(entries.map(({ date, score }) => [date, score])), today);
}

/** Values are millilitres. A day whose water was all undone has no entry. */
export function getWaterTrend(entries: HydrationEntry[], today: DateKey): Trend {
  const loggedEntries = entries.filter(({ amountMl }) => amountMl > 0);
  return buildTrend(new Map(loggedEntries.map(({ date, amountMl }) => [date, amountMl])), today);
}
