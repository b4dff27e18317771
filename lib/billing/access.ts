import { millisecondsInWeek } from 'date-fns/constants';

import type { Entitlement } from '@/lib/api/generated';

export type PlaybackAccess = 'granted' | 'subscriptionRequired' | 'connectionRequired';

export function isEntitled({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active' || status === 'grace';
}

/**
 * The server's last answer holds for 7 days after `checkedAt`, even past `expiresAt`, because the
 * subscription may have renewed. Both times are epoch milliseconds on the device's clock.
 */
export function getPlaybackAccess(
  entitlement: Entitlement,
  checkedAt: number,
  now: number,
): PlaybackAccess {
  if (!isEntitled(entitlement)) return 'subscriptionRequired';
  return Math.abs(now - checkedAt) > millisecondsInWeek ? 'connectionRequired' : 'granted';
}
