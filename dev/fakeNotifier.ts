import { create } from 'zustand';

import type { DateKey } from '@/lib/dates/date-key';
import type { NotificationPermission, Notifier } from '@/lib/services/notifier';

type NotifierCall =
  | { method: 'requestPermission' | 'cancel' }
  | { method: 'schedule'; time: string; dates: DateKey[] };

type FakeNotifierState = { permission: NotificationPermission; calls: NotifierCall[] };

export const useFakeNotifier = create<FakeNotifierState>(() => ({
  permission: 'granted',
  calls: [],
}));

const tapListeners = new Set<() => void>();

function recordCall(call: NotifierCall): void {
  useFakeNotifier.setState(({ calls }) => ({ calls: [...calls, call] }));
}

export function simulateReminderTap(): void {
  tapListeners.forEach((listener) => listener());
}

export const fakeNotifier: Notifier = {
  requestPermission: async () => {
    recordCall({ method: 'requestPermission' });
    return useFakeNotifier.getState().permission;
  },
  getPermission: async () => useFakeNotifier.getState().permission,
  schedule: async (time, dates) => recordCall({ method: 'schedule', time, dates }),
  cancel: async () => recordCall({ method: 'cancel' }),
  subscribeToTaps: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
