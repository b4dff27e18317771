import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useMemberState } from '@/hooks/use-account';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { SignOutButton } from '@/tv/components/profile/sign-out-button';
import { LoadingScreen } from '@/tv/components/ui/loading-screen';
import { TvLoadError } from '@/tv/components/ui/tv-message';
import { exitApp } from '@/tv/lib/platform';

/** Shown until this TV has the account's first snapshot. */
export function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const syncError = useMemberState((state) => state.syncError);
  const syncMutation = useMutation({ mutationFn: useAccount().syncLoop.syncNow });
  if (syncError === null) return <LoadingScreen onBack={exitApp} />;
  return (
    <FocusScope keyHandlers={{ back: exitApp }}>
      <TvLoadError
        title={t('auth.accountFailed')}
        error={syncError}
        isRetrying={syncMutation.isPending}
        onRetry={syncMutation.mutate}
      >
        <SignOutButton />
      </TvLoadError>
    </FocusScope>
  );
}
