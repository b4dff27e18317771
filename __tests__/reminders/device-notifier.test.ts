import * as Notifications from 'expo-notifications';

import { listDates } from '@/lib/dates/date-key';
import { createDeviceNotifier } from '@/lib/services/device-notifier';

let mockScheduledDates = [];

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  cancelAllScheduledNotificationsAsync: async () => {
    mockScheduledDates = [];
  },
  scheduleNotificationAsync: async ({ trigger }) => mockScheduledDates.push(trigger.date),
}));

it('schedules at the local time on each date', async () => {
  await createDeviceNotifier().schedule('18:30', ['2027-01-11', '2027-07-01']);
  expect(mockScheduledDates).toEqual([new Date(2027, 0, 11, 18, 30), new Date(2027, 6, 1, 18, 30)]);
});

it('keeps only the later of two overlapping schedules', async () => {
  const notifier = createDeviceNotifier();
  await Promise.all([
    notifier.schedule('18:30', listDates('2027-01-11', 5)),
    notifier.schedule('07:00', ['2027-01-12']),
  ]);
  expect(mockScheduledDates).toEqual([new Date(2027, 0, 12, 7)]);
});

it('stays under the iOS limit of 64 pending notifications', async () => {
  await createDeviceNotifier().schedule('18:30', listDates('2027-01-11', 100));
  expect(mockScheduledDates).toHaveLength(60);
});

it('reports a denied permission', async () => {
  expect(await createDeviceNotifier().requestPermission()).toBe('denied');
});

it('creates the Android channel before it asks for permission', async () => {
  await createDeviceNotifier().requestPermission();
  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});
