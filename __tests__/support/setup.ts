import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => {
  const libraryMock = jest.requireActual('@gorhom/bottom-sheet/mock');
  // The real sheet calls `onClose` after `close`, which the library's mock omits.
  class BottomSheet extends libraryMock.default {
    close() {
      this.props.onClose();
    }
  }
  return { __esModule: true, ...libraryMock, default: BottomSheet };
});
// FlashList renders nothing until it has measured its views. Its own `jestSetup` refers to an
// export that version 2.0.2 lacks, so only the measurements are replaced here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));
jest.mock('expo-video', () => jest.requireActual('@/__tests__/support/expo-video-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }];
  const calendars = [{ firstWeekday: 2, uses24hourClock: true }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

fc.configureGlobal({ seed: 20270111 });

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});
