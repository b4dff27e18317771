import * as Notifications from 'expo-notifications';

import { toLocalDate, type DateKey } from '@/lib/dates/date-key';
import { i18n } from '@/lib/i18n/i18n';
import type { Notifier } from '@/lib/services/notifier';

const CHANNEL_ID = 'reminders';
// iOS keeps at most 64 pending notifications.
const MAX_REMINDERS = 60;

async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(time: string, dates: DateKey[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  for (const date of dates.slice(0, MAX_REMINDERS)) {
    await Notifications.scheduleNotificationAsync({
      content: { title: i18n.t('reminders.title'), body: i18n.t('reminders.body') },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: toLocalDate(date, time),
        channelId: CHANNEL_ID,
      },
    });
  }
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Updates run one at a time, because interleaved updates would leave duplicate reminders.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    requestPermission: async () => {
      // Android 13 shows no permission prompt until a channel exists.
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
    },
    getPermission: async () =>
      (await Notifications.getPermissionsAsync()).granted ? 'granted' : 'denied',
    schedule: (time, dates) => enqueueUpdate(() => replaceReminders(time, dates)),
    cancel: () => enqueueUpdate(Notifications.cancelAllScheduledNotificationsAsync),
    subscribeToTaps: (listener) => {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
