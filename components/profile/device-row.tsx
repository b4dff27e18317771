import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import type { Device } from '@/lib/api/generated';
import {
  listDevicesQueryKey,
  revokeDeviceMutation,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatDateKey } from '@/lib/dates/date-key';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showError, showToast } from '@/lib/feedback/toast';

export function DeviceRow({ device }: { device: Device }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const queryClient = useQueryClient();
  const name = device.name || t(`profile.devices.kinds.${device.kind}`);
  const revocation = useMutation({
    ...revokeDeviceMutation(),
    onSuccess: () => showToast(t('profile.devices.revoked', { name })),
    onError: showError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: listDevicesQueryKey() }),
  });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.devices.revokeTitle', { name }),
      message: t('profile.devices.revokeMessage'),
      confirmLabel: t('profile.devices.revokeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) revocation.mutate({ path: { id: device.id } });
  }

  const icon = device.kind === 'tv' ? 'tv-outline' : 'phone-portrait-outline';
  if (device.isCurrent) {
    return (
      <ListRow
        leading={<IconTile name={icon} />}
        title={name}
        subtitle={t('profile.devices.current')}
      />
    );
  }

  const lastSeenDate = formatDateKey(new Date(device.lastSeenAt));
  const revokeButton = (
    <TextButton
      label={t('common.remove')}
      aria-label={t('profile.devices.revoke', { name })}
      color="statusErrorText"
      onPress={() => void confirmRevocation()}
    />
  );
  return (
    <ListRow
      leading={<IconTile name={icon} tone="neutral" />}
      title={name}
      subtitle={
        lastSeenDate >= today
          ? t('profile.devices.usedToday')
          : t('profile.devices.lastUsed', { date: formatDate(lastSeenDate, 'dayMonthYear') })
      }
      trailing={revocation.isPending ? <Spinner /> : revokeButton}
    />
  );
}
