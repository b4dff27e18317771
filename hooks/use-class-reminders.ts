import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import { usePlan } from '@/hooks/use-plan';
import { useServices } from '@/hooks/use-services';
import { usePreferences } from '@/lib/preferences/preferences-store';
import { listReminderDates } from '@/lib/reminders/reminder-dates';
import type { NotificationPermission } from '@/lib/services/notifier';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

type ReminderSetting = {
  isEnabled: boolean;
  /** True if reminders are enabled, but the device denies notifications. */
  isBlocked: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
};

/** The permission is read again on foreground, since the user may have changed it in Settings. */
function useNotificationPermission(): NotificationPermission | undefined {
  const { notifier } = useServices();
  return useQuery({ queryKey: PERMISSION_QUERY_KEY, queryFn: notifier.getPermission, staleTime: 0 })
    .data;
}

export function useReminderSetting(): ReminderSetting {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const isEnabled = usePreferences((preferences) => preferences.remindersEnabled);
  const permission = useNotificationPermission();
  return {
    isEnabled,
    isBlocked: isEnabled && permission === 'denied',
    setEnabled: async (remindersEnabled) => {
      if (remindersEnabled) {
        queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifier.requestPermission());
      }
      usePreferences.setState({ remindersEnabled });
    },
  };
}

/** Keeps the device's reminders equal to the pending sessions, and opens the Board on a tap. */
export function useReminderScheduling(): void {
  const { notifier, reportError } = useServices();
  const navigation = useAppNavigation();
  const plan = usePlan();
  const isEnabled = usePreferences((preferences) => preferences.remindersEnabled);
  const permission = useNotificationPermission();
  // Scheduled reminders hold their text and their instant, so they depend on these too.
  const { language } = useTranslation().i18n;
  const [{ timeZone }] = useCalendars();

  useEffect(() => {
    const update =
      plan && isEnabled && permission === 'granted'
        ? notifier.schedule(plan.preferredTime, listReminderDates(plan, new Date()))
        : notifier.cancel();
    update.catch(reportError);
  }, [notifier, reportError, plan, isEnabled, permission, language, timeZone]);

  useEffect(
    () =>
      notifier.subscribeToTaps(() =>
        navigation.navigate(
          'Tabs',
          { screen: 'Board', params: { screen: 'Home', pop: true } },
          { pop: true },
        ),
      ),
    [notifier, navigation],
  );
}
