import { randomUUID } from 'expo-crypto';

import { openStorage } from '@/lib/storage/key-value-storage';

const STORAGE_KEY = 'tvDeviceId';

/** Returns this TV's persistent id, by which the server replaces its previous pairing code. */
export async function getTvDeviceId(): Promise<string> {
  const storage = openStorage('device');
  const deviceId = (await storage.getItem(STORAGE_KEY)) ?? randomUUID();
  await storage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
