import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen, StandaloneScreen } from '@/components/ui/standalone-screen';
import { LoadError } from '@/components/ui/state-message';
import { useAccount, useMemberState } from '@/hooks/use-account';
import { useSignOut } from '@/hooks/use-sign-out';

/** Shown until this device has the account's first snapshot. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { syncLoop } = useAccount();
  const syncError = useMemberState((state) => state.syncError);
  const retry = useMutation({ mutationFn: syncLoop.syncNow });
  const signOut = useSignOut();

  if (syncError === null || retry.isPending)
    return <LoadingScreen message={t('auth.loadingAccount')} />;
  return (
    <StandaloneScreen>
      <LoadError
        title={t('auth.accountFailed')}
        error={syncError}
        onRetry={retry.mutate}
        secondaryAction={{ label: t('common.signOut'), onPress: () => void signOut() }}
      />
    </StandaloneScreen>
  );
}
