import { useState, useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { sendEmailLink } from '@/lib/auth/email-link';
import { showError, showToast } from '@/lib/feedback/toast';
import type { ScreenProps } from '@/lib/navigation/routes';

const RESEND_DELAY_MS = 30_000;

export function CheckEmailScreen({ route }: ScreenProps<'CheckEmail'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sentAt, setSentAt] = useState(Date.now);
  const [isSending, startSending] = useTransition();
  const seconds = useRemainingSeconds(sentAt + RESEND_DELAY_MS);

  async function resendLink(): Promise<void> {
    try {
      await sendEmailLink(email);
      setSentAt(Date.now());
      showToast(t('auth.linkResent'));
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen header={<ScreenHeader title={t('auth.signIn')} left={<BackButton />} />}>
      <ScreenScroll>
        <StateMessage
          icon="mail-unread-outline"
          title={t('auth.checkEmail')}
          message={t('auth.checkEmailMessage', { email })}
          action={{
            label: seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend'),
            disabled: seconds > 0,
            isLoading: isSending,
            onPress: () => startSending(resendLink),
          }}
          secondaryAction={{ label: t('auth.changeEmail'), onPress: navigation.goBack }}
        />
      </ScreenScroll>
    </Screen>
  );
}
