import type { DateKey } from '@/lib/dates/date-key';

export type NotificationPermission = 'granted' | 'denied';

export type Notifier = {
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns the current permission without prompting. */
  getPermission: () => Promise<NotificationPermission>;
  /** Replaces all reminders with one at `time` ("HH:mm") on each of `dates`. */
  schedule: (time: string, dates: DateKey[]) => Promise<void>;
  cancel: () => Promise<void>;
  /** Calls `listener` when a reminder is tapped. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: () => void) => () => void;
};
