import { modelName, osName } from 'expo-device';

const MAX_DEVICE_NAME_LENGTH = 80;

/** Returns the name under which this device appears in the list of signed-in devices. */
export function getDeviceName(): string {
  return (modelName ?? osName ?? '').slice(0, MAX_DEVICE_NAME_LENGTH);
}
