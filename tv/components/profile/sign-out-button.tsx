import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useMemberState } from '@/hooks/use-account';
import { endSession, revokeTokenInBackground } from '@/lib/auth/session';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { TvButton } from '@/tv/components/ui/tv-button';

/** Always asks first, because signing in again needs the phone. */
export function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const { token } = useAccount();
  const unsentCount = useMemberState((state) => state.outbox.length);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tv.profile.signOutTitle'),
      message:
        unsentCount > 0
          ? t('profile.signOut.unsentChanges', { count: unsentCount })
          : t('tv.profile.signOutMessage'),
      confirmLabel: t('common.signOut'),
      cancelLabel: t('profile.signOut.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    revokeTokenInBackground(token);
    await endSession();
  }

  return (
    <TvButton
      icon="log-out-outline"
      label={t('common.signOut')}
      onPress={() => void confirmSignOut()}
    />
  );
}
