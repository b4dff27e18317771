import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingScreen, StandaloneScreen } from '@/components/ui/standalone-screen';
import { LoadError, StateMessage } from '@/components/ui/state-message';
import { useBackHandler } from '@/hooks/use-back-handler';
import { getErrorMessage, getErrorStatus } from '@/lib/api/errors';
import { clearLinkAttempt, openSignInLink, type LinkAttempt } from '@/lib/auth/email-link';

export function SignInLinkScreen({ attempt: { url, error } }: { attempt: LinkAttempt }): ReactNode {
  const { t } = useTranslation();
  useBackHandler(error !== null, clearLinkAttempt);
  if (error === null) return <LoadingScreen message={t('auth.signingIn')} />;

  const title = t('auth.linkFailed');
  const newLinkAction = { label: t('auth.requestNewLink'), onPress: clearLinkAttempt };
  return (
    <StandaloneScreen>
      {getErrorStatus(error) === 400 ? (
        <StateMessage
          icon="link-outline"
          title={title}
          message={getErrorMessage(error)}
          action={newLinkAction}
        />
      ) : (
        <LoadError
          title={title}
          error={error}
          onRetry={() => openSignInLink(url)}
          secondaryAction={newLinkAction}
        />
      )}
    </StandaloneScreen>
  );
}
