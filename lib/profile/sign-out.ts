import { endSession, revokeTokenInBackground, type Account } from '@/lib/auth/session';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { i18n } from '@/lib/i18n/i18n';
import { usePreferences } from '@/lib/preferences/preferences-store';
import type { Services } from '@/lib/services/services';

export async function removeRemindersAndFiles(userId: string, services: Services): Promise<void> {
  const { downloadStorage, notifier, reportError } = services;
  await notifier.cancel().catch(reportError);
  await downloadStorage.deleteAccountFiles(userId).catch(reportError);
}

/** Ends the session and erases the account from this device. A failed step does not stop the rest. */
export async function eraseLocalAccount(account: Account, services: Services): Promise<void> {
  // The session ends first, so that no screen or download writes after the erasure.
  await endSession().catch(services.reportError);
  usePreferences.setState(usePreferences.getInitialState());
  // `endSession` erases nothing if a 401 has already closed the account.
  await account.storage.eraseItems().catch(services.reportError);
  await removeRemindersAndFiles(account.userId, services);
}

/** Signs out, after asking if that would lose unsent changes or downloads. It works offline. */
export async function requestSignOut(
  account: Account,
  services: Services,
  { hasDownloads = false } = {},
): Promise<void> {
  const unsentCount = account.memberStore.getState().outbox.length;
  const warnings = [
    unsentCount > 0 && i18n.t('profile.signOut.unsentChanges', { count: unsentCount }),
    hasDownloads && i18n.t('profile.signOut.downloads'),
  ].filter(Boolean);
  const isConfirmed =
    warnings.length === 0 ||
    (await requestConfirmation({
      title: i18n.t('profile.signOut.title'),
      message: warnings.join(' '),
      confirmLabel: i18n.t('profile.signOut.confirm'),
      cancelLabel: i18n.t('profile.signOut.cancel'),
      isDestructive: true,
    }));
  if (!isConfirmed) return;

  revokeTokenInBackground(account.token);
  await eraseLocalAccount(account, services);
}
