import { useTranslation } from 'react-i18next';

import { useMemberData, useQueueOperation } from '@/hooks/use-account';
import { useDownload, useDownloadQueue } from '@/hooks/use-downloads';
import type { ClassItem } from '@/lib/api/generated';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showError } from '@/lib/feedback/toast';

type Favourite = { isFavourite: boolean; toggleFavourite: () => Promise<void> };

export function useIsFavourite({ id }: ClassItem): boolean {
  return useMemberData((data) => data.favourites.some(({ classId }) => classId === id));
}

export function useSetFavourite(): (classItem: ClassItem, isFavourite: boolean) => void {
  const queueOperation = useQueueOperation();
  return (classItem, isFavourite) => {
    const changedAt = new Date().toISOString();
    queueOperation({ type: 'setFavourite', classItem, isFavourite, changedAt });
  };
}

/** Only favourites are kept offline, so removing one also deletes its download, after asking. */
export function useFavourite(classItem: ClassItem): Favourite {
  const { t } = useTranslation();
  const isFavourite = useIsFavourite(classItem);
  const setFavourite = useSetFavourite();
  const download = useDownload(classItem.id);
  const { removeDownload } = useDownloadQueue();

  async function toggleFavourite(): Promise<void> {
    if (isFavourite && download) {
      const isConfirmed =
        download.state === 'failed' ||
        (await requestConfirmation({
          title: t('downloads.unfavouriteTitle'),
          message: t('downloads.unfavouriteMessage', { title: classItem.title }),
          confirmLabel: t('common.remove'),
          isDestructive: true,
        }));
      if (!isConfirmed) return;
      await removeDownload(classItem.id).catch(showError);
    }
    setFavourite(classItem, !isFavourite);
  }

  return { isFavourite, toggleFavourite };
}
