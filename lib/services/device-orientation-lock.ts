import { deviceType, DeviceType } from 'expo-device';
import * as ScreenOrientation from 'expo-screen-orientation';

import type { OrientationLock } from '@/lib/services/orientation-lock';

const LOCK_BY_MODE = {
  portrait: ScreenOrientation.OrientationLock.PORTRAIT_UP,
  landscape: ScreenOrientation.OrientationLock.LANDSCAPE,
  any: ScreenOrientation.OrientationLock.DEFAULT,
};

export const deviceOrientationLock: OrientationLock = {
  setMode: async (mode) => {
    // Tablets always rotate freely, because a lock disables split view on iPad.
    if (deviceType === DeviceType.PHONE) await ScreenOrientation.lockAsync(LOCK_BY_MODE[mode]);
  },
};
