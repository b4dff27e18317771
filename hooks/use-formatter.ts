import { useCalendars, useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { getWeekStartsOn } from '@/lib/i18n/device-locale';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';

/** Formats in the app's language, with the conventions of the device's region. */
export function useFormatter(): Formatter {
  const { language } = useTranslation().i18n;
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  return createFormatter(regionCode ? `${language}-${regionCode}` : language, uses24hourClock);
}

export function useWeekStartsOn(): number {
  const [calendar] = useCalendars();
  return getWeekStartsOn(calendar);
}
