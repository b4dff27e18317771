import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '@/components/ui/state-message';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function LockedMessage({ subject }: { subject: 'recipe' | 'menu' }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <StateMessage
      icon="lock-closed-outline"
      title={t(`nutrition.${subject}.lockedTitle`)}
      message={t(`nutrition.${subject}.lockedMessage`)}
      action={{ label: t('nutrition.join'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
