import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { StandaloneScreen } from '@/components/ui/standalone-screen';
import { StateMessage } from '@/components/ui/state-message';
import { useServices } from '@/hooks/use-services';
import { useSession } from '@/lib/auth/session';
import { reloadMemberData } from '@/lib/crashes/data-reload';
import { showError } from '@/lib/feedback/toast';
import { requestSignOut } from '@/lib/profile/sign-out';

type Props = { isRepeated: boolean; onRetry: () => void };

/** Offers a retry first. After a repeated crash, it also offers to replace the stored data. */
export function CrashScreen({ isRepeated, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const account = useSession((session) => session.account);
  const [isReloading, startReload] = useTransition();
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };

  if (!isRepeated || !account) {
    return (
      <StandaloneScreen>
        <StateMessage
          icon="bandage-outline"
          title={t('profile.crash.title')}
          message={t('profile.crash.message')}
          action={{ ...retryAction, icon: 'refresh' }}
        />
      </StandaloneScreen>
    );
  }

  const reloadData = (): void =>
    startReload(() => reloadMemberData(account).then(onRetry, showError));
  const signOut = async (): Promise<void> => {
    await requestSignOut(account, services);
    if (!useSession.getState().account) onRetry();
  };
  return (
    <StandaloneScreen>
      <StateMessage
        icon="bandage-outline"
        title={t('profile.crash.repeatedTitle')}
        message={t('profile.crash.repeatedMessage')}
        action={{
          label: t('profile.crash.reload'),
          icon: 'cloud-download-outline',
          isLoading: isReloading,
          onPress: reloadData,
        }}
        secondaryAction={retryAction}
      />
      <TextButton label={t('common.signOut')} color="textSubtle" onPress={() => void signOut()} />
    </StandaloneScreen>
  );
}
