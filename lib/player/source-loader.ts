import type { Account } from '@/lib/auth/session';
import { getPlaybackAccess, type PlaybackAccess } from '@/lib/billing/access';
import {
  fetchPlaybackSource,
  SubscriptionRequiredError,
  type PlaybackRequest,
  type PlaybackSource,
} from '@/lib/player/playback-source';
import { selectMemberData, type MemberState } from '@/lib/sync/member-store';

/** The entitlement was last checked over 7 days ago, and the server cannot be reached. */
export class ConnectionRequiredError extends Error {}

export function selectPlaybackAccess(state: MemberState, now: number): PlaybackAccess {
  return getPlaybackAccess(selectMemberData(state).entitlement, state.entitlementCheckedAt, now);
}

/** If the synchronization fails, the cached entitlement still applies. */
async function refreshEntitlement({ syncLoop }: Account): Promise<void> {
  await Promise.allSettled([syncLoop.syncNow()]);
}

async function assertAccess(account: Account, classId: number): Promise<void> {
  const getAccess = (): PlaybackAccess =>
    selectPlaybackAccess(account.memberStore.getState(), Date.now());
  if (getAccess() === 'connectionRequired') await refreshEntitlement(account);
  if (getAccess() === 'connectionRequired') throw new ConnectionRequiredError();
  if (getAccess() === 'subscriptionRequired') throw new SubscriptionRequiredError(classId);
}

/** Applies the 7-day rule, and prefers a file on the device to the network. */
export async function loadPreferredSource(
  request: PlaybackRequest,
  account: Account,
  findLocalSource: (classId: number) => Promise<PlaybackSource | null>,
): Promise<PlaybackSource> {
  if (request.isPreview) return fetchPlaybackSource(request);
  await assertAccess(account, request.classItem.id);
  try {
    return (await findLocalSource(request.classItem.id)) ?? (await fetchPlaybackSource(request));
  } catch (error) {
    if (error instanceof SubscriptionRequiredError) await refreshEntitlement(account);
    throw error;
  }
}
