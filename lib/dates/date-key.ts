import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

// No time zone changes its offset on this date, so every time of day exists on it.
const TIME_REFERENCE_DATE = '2023-01-15';

/** A calendar day on the device, as YYYY-MM-DD. Keys sort and compare as strings. */
export type DateKey = string;

export function formatDateKey(date: Date): DateKey {
  return formatISO(date, { representation: 'date' });
}

export function toTimeOfDay(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** Returns the instant of `time` ("HH:mm") on `date` in the device's time zone. */
export function toLocalDate(date: DateKey, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}

/** The inverse of `toTimeOfDay`. Only the result's time is meaningful. */
export function parseTimeOfDay(time: string): Date {
  return toLocalDate(TIME_REFERENCE_DATE, time);
}

export function getToday(): DateKey {
  return formatDateKey(new Date());
}

export function addDaysToKey(date: DateKey, dayCount: number): DateKey {
  return formatDateKey(addDays(toLocalDate(date), dayCount));
}

export function countDaysBetween(start: DateKey, end: DateKey): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: DateKey): number {
  return toLocalDate(date).getDay();
}

export function getLatestDate(first: DateKey, ...others: DateKey[]): DateKey {
  return others.reduce((latest, date) => (date > latest ? date : latest), first);
}

export function clampDate(date: DateKey, min: DateKey, max: DateKey): DateKey {
  return date > max ? max : getLatestDate(date, min);
}

export function getWeekStart(date: DateKey, weekStartsOn: number): DateKey {
  return addDaysToKey(date, -((getWeekday(date) - weekStartsOn + daysInWeek) % daysInWeek));
}

export function listDates(start: DateKey, dayCount: number): DateKey[] {
  return Array.from({ length: dayCount }, (_, offset) => addDaysToKey(start, offset));
}

export function listWeekdays(weekStartsOn: number): number[] {
  return Array.from({ length: daysInWeek }, (_, offset) => (weekStartsOn + offset) % daysInWeek);
}

/** Returns the whole calendar weeks that cover `start` to `end`, inclusive. */
export function listCalendarWeeks(start: DateKey, end: DateKey, weekStartsOn: number): DateKey[][] {
  const firstDate = getWeekStart(start, weekStartsOn);
  const weekCount = Math.floor(countDaysBetween(firstDate, end) / daysInWeek) + 1;
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    listDates(addDaysToKey(firstDate, weekIndex * daysInWeek), daysInWeek),
  );
}
