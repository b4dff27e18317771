import { addDaysToKey, type DateKey } from '@/lib/dates/date-key';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  day: { day: 'numeric' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = {
  locale: string;
  /** Formats a date for use inside a sentence. */
  formatDate: (date: DateKey, style: DateStyle) => string;
  /** Formats a date that stands alone, with a capital first letter. */
  formatDateLabel: (date: DateKey, style: DateStyle) => string;
  /** Formats a weekday number, where 0 is Sunday, with a capital first letter. */
  formatWeekday: (weekday: number, style: DateStyle) => string;
  /** Formats "HH:mm" in the device's 12-hour or 24-hour style. */
  formatTime: (time: string) => string;
  formatNumber: (value: number) => string;
};

// Constructing an Intl formatter is slow on Hermes, so each one is constructed once.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([locale, options]);
  const format =
    dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  dateFormats.set(cacheKey, format);
  return format;
}

/** Dates and times are formatted as UTC values, so the result is the same in every time zone. */
export function createFormatter(locale: string, uses24HourClock: boolean | null): Formatter {
  const formatDate: Formatter['formatDate'] = (date, style) =>
    getDateFormat(locale, DATE_STYLES[style]).format(new Date(`${date}T12:00:00Z`));
  const formatDateLabel: Formatter['formatDateLabel'] = (date, style) => {
    const text = formatDate(date, style);
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
  const timeOptions: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24HourClock !== null) timeOptions.hourCycle = uses24HourClock ? 'h23' : 'h12';
  return {
    locale,
    formatDate,
    formatDateLabel,
    formatWeekday: (weekday, style) =>
      formatDateLabel(addDaysToKey(REFERENCE_SUNDAY, weekday), style),
    formatTime: (time) =>
      getDateFormat(locale, timeOptions).format(new Date(`${REFERENCE_SUNDAY}T${time}:00Z`)),
    formatNumber: (value) => value.toLocaleString(locale),
  };
}
