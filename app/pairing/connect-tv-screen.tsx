import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { PairingForm } from '@/components/pairing/pairing-form';
import { PairingLayout } from '@/components/pairing/pairing-layout';
import { Button, TextButton } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listDevicesQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';

export function ConnectTvScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isConnected, setIsConnected] = useState(false);

  // The TV becomes a device when it collects its token, which is some time after the approval.
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: listDevicesQueryKey() }),
    [queryClient],
  );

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
