import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeviceRow } from '@/components/profile/device-row';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { LoadError } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listDevicesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  // Subscribing again on focus reloads the list after a TV is connected.
  const { data, error, refetch } = useQuery({
    ...listDevicesOptions(),
    staleTime: 0,
    subscribed: useIsFocused(),
  });

  function renderContent(): ReactNode {
    if (!data && error) {
      return <LoadError title={t('profile.devices.loadFailed')} error={error} onRetry={refetch} />;
    }
    if (!data) {
      return (
        <SkeletonGroup>
          <Skeleton />
          <Skeleton style={styles.rowSkeleton} />
          <Skeleton style={styles.rowSkeleton} />
        </SkeletonGroup>
      );
    }
    const currentFirst = [...data.items].sort(
      (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
    );
    return (
      <>
        <Text>{t(data.items.length > 1 ? 'profile.devices.hint' : 'profile.devices.onlyOne')}</Text>
        <RowGroup>
          {currentFirst.map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </RowGroup>
        <Button
          label={t('profile.connectTv')}
          icon="tv-outline"
          variant="tonal"
          onPress={() => navigation.navigate('ConnectTv')}
        />
      </>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('profile.devices.title')} left={<BackButton />} />}>
      <ScreenScroll gap="insetCard">{renderContent()}</ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rowSkeleton: { height: sizes.iconTile + 2 * spacing.gapStack },
});
