import { useTranslation } from 'react-i18next';

import { useMemberData } from '@/hooks/use-account';
import { useDownloadQueue } from '@/hooks/use-downloads';
import { useEntitlementGuard } from '@/hooks/use-entitlement';
import { useSetFavourite } from '@/hooks/use-favourite';
import type { ClassItem } from '@/lib/api/generated';
import type { Download } from '@/lib/downloads/transitions';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showError, showToast } from '@/lib/feedback/toast';

type DownloadActions = {
  /** Starts or retries a download. For a class that is not a favourite, it offers to add it. */
  downloadClass: (classItem: ClassItem) => void;
  /** Favourites and queues each of `classes` that fits on the device, without asking. */
  downloadClasses: (classes: ClassItem[]) => void;
  /** Asks before deleting a ready download. Any other is removed at once. */
  deleteDownload: (download: Download) => Promise<void>;
};

export function useDownloadActions(): DownloadActions {
  const { t } = useTranslation();
  const { enqueueClass, removeDownload } = useDownloadQueue();
  const favourites = useMemberData((data) => data.favourites);
  const setFavourite = useSetFavourite();
  const guardEntitlement = useEntitlementGuard();

  function isFavourite({ id }: ClassItem): boolean {
    return favourites.some(({ classId }) => classId === id);
  }

  function favouriteAndEnqueue(classItem: ClassItem): void {
    if (!enqueueClass(classItem)) {
      showToast(t('downloads.errors.noSpace', { title: classItem.title }), 'error');
    } else if (!isFavourite(classItem)) {
      setFavourite(classItem, true);
    }
  }

  async function confirmAndEnqueue(classItem: ClassItem): Promise<void> {
    const isConfirmed =
      isFavourite(classItem) ||
      (await requestConfirmation({
        title: t('downloads.favouriteTitle'),
        message: t('downloads.favouriteMessage'),
        confirmLabel: t('downloads.favouriteAndDownload'),
      }));
    if (isConfirmed) favouriteAndEnqueue(classItem);
  }

  async function deleteDownload({ state, classItem }: Download): Promise<void> {
    const isConfirmed =
      state !== 'ready' ||
      (await requestConfirmation({
        title: t('downloads.deleteTitle'),
        message: t('downloads.deleteMessage', { title: classItem.title }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) await removeDownload(classItem.id).catch(showError);
  }

  return {
    downloadClass: (classItem) => guardEntitlement(() => confirmAndEnqueue(classItem)),
    downloadClasses: (classes) => guardEntitlement(() => classes.forEach(favouriteAndEnqueue)),
    deleteDownload,
  };
}
