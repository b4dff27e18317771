import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { useMemberState } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useStorageHealth } from '@/lib/storage/storage-health';

/** Warns when changes cannot reach the server or the device's storage. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncError = useMemberState((state) => state.syncError !== null);
  const isStorageFull = useStorageHealth((health) => health.unsavedKeys.length > 0);
  const hadUnreadableData = useStorageHealth((health) => health.hadUnreadableData);

  if (isStorageFull) {
    return (
      <Banner tone="error" title={t('sync.storageFull')} message={t('sync.storageFullHint')} />
    );
  }
  if (!isOnline || hasSyncError) {
    const state = isOnline ? 'unreachable' : 'offline';
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t(`sync.${state}`)}
        message={t(`sync.${state}Hint`)}
      />
    );
  }
  return (
    hadUnreadableData && (
      <Banner tone="info" title={t('sync.restored')} message={t('sync.restoredHint')} />
    )
  );
}
