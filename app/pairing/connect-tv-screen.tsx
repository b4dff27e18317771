import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PairingForm } from '@/components/pairing/pairing-form';
import { PairingLayout } from '@/components/pairing/pairing-layout';
import { Button, TextButton } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function ConnectTvScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isConnected, setIsConnected] = useState(false);

  function showSuccess(): void {
    setIsConnected(true);
    AccessibilityInfo.announceForAccessibility(t('pairing.connected'));
  }

  function openDevices(): void {
    navigation.popTo('Tabs', { screen: 'Profile', params: { screen: 'Devices', initial: false } });
  }

  if (!isConnected) return <PairingForm onConnected={showSuccess} />;
  return (
    <PairingLayout
      isConnected
      title={t('pairing.connected')}
      message={t('pairing.connectedHint')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <TextButton label={t('pairing.seeDevices')} onPress={openDevices} />
    </PairingLayout>
  );
}
