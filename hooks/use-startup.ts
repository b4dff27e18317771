import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { startConnectivityMonitoring } from '@/lib/api/connectivity';
import { restoreSession, type SessionServices } from '@/lib/auth/session';
import { applyLanguage } from '@/lib/i18n/device-locale';
import { usePreferences } from '@/lib/preferences/preferences-store';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

/** Loads fonts, preferences and the stored session. Returns true when the app can render. */
export function useStartup(services: SessionServices): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isRestored, setIsRestored] = useState(false);
  const deviceLocales = useLocales();
  const language = usePreferences((preferences) => preferences.language);

  useEffect(() => {
    startConnectivityMonitoring();
    void Promise.all([usePreferences.persist.rehydrate(), restoreSession(services)]).finally(() =>
      setIsRestored(true),
    );
  }, [services]);

  useEffect(() => applyLanguage(), [deviceLocales, language]);

  return isRestored && (areFontsLoaded || fontError !== null);
}
