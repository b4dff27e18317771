import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StandaloneScreen } from '@/components/ui/standalone-screen';
import { StateMessage } from '@/components/ui/state-message';
import { useSignOut } from '@/hooks/use-sign-out';
import { recordDisclaimerAcceptance } from '@/lib/auth/disclaimer';

/** Shown when a new user opens the sign-in link on a device that did not show Welcome. */
export function DisclaimerScreen(): ReactNode {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <StandaloneScreen>
      <StateMessage
        icon="heart-outline"
        title={t('auth.disclaimerTitle')}
        message={t('auth.disclaimer')}
        action={{ label: t('auth.understand'), onPress: recordDisclaimerAcceptance }}
        secondaryAction={{ label: t('common.signOut'), onPress: () => void signOut() }}
      />
    </StandaloneScreen>
  );
}
