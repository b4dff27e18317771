import { getErrorStatus } from '@/lib/api/errors';
import { deleteAccount } from '@/lib/api/generated';
import type { Account } from '@/lib/auth/session';
import { eraseLocalAccount } from '@/lib/profile/sign-out';
import type { Services } from '@/lib/services/services';

/** `unconfirmed` follows a 401: either an earlier attempt succeeded or the token was revoked. */
type DeletionResult = 'deleted' | 'unconfirmed';

async function deleteServerAccount(): Promise<DeletionResult> {
  try {
    await deleteAccount();
    return 'deleted';
  } catch (error) {
    if (getErrorStatus(error) === 401) return 'unconfirmed';
    throw error;
  }
}

/** Deletes the account on the server, then on this device. If it rejects, the device is unchanged. */
export async function deleteAccountEverywhere(
  account: Account,
  services: Services,
): Promise<DeletionResult> {
  const result = await deleteServerAccount();
  await eraseLocalAccount(account, services);
  return result;
}
