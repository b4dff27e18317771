import { getCalendars, getLocales } from 'expo-localization';

import { i18n, LANGUAGES, type Language } from '@/lib/i18n/i18n';
import { usePreferences } from '@/lib/preferences/preferences-store';

const MONDAY = 1;

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Returns the preferred language, or else the first device language that the app supports. */
export function resolveLanguage(): Language {
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  return usePreferences.getState().language ?? deviceLanguages.find(isLanguage) ?? 'en';
}

export function applyLanguage(): void {
  const language = resolveLanguage();
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

/** Returns the first day of the device's week, where 0 is Sunday. */
export function getWeekStartsOn(calendar = getCalendars()[0]): number {
  // expo-localization numbers the weekdays from 1 for Sunday.
  return calendar.firstWeekday ? calendar.firstWeekday - 1 : MONDAY;
}
