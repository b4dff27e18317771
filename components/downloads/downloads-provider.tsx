import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

import { useAccount } from '@/hooks/use-account';
import { DownloadQueueContext } from '@/hooks/use-downloads';
import { useServices } from '@/hooks/use-services';
import { createDownloadQueue } from '@/lib/downloads/download-queue';
import type { Download } from '@/lib/downloads/transitions';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';

/** Runs the account's download queue while it is mounted. */
export function DownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  const { downloadStorage: files, reportError } = useServices();

  function handleSettled(download: Download): void {
    const { title, coverUrl, thumbnailUrl } = download.classItem;
    if (download.state === 'failed') {
      showToast(i18n.t(`downloads.errors.${download.failure}`, { title }), 'error');
      if (download.failure === 'forbidden') account.syncLoop.syncInBackground();
    } else {
      void Image.prefetch([coverUrl, thumbnailUrl], 'disk');
    }
  }

  const [queue] = useState(() =>
    createDownloadQueue({ account, files, onSettled: handleSettled, reportError }),
  );
  useEffect(() => queue.startQueue(), [queue]);
  return <DownloadQueueContext value={queue}>{children}</DownloadQueueContext>;
}
