import { useQuery } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import type { ClassDetail, ClassItem } from '@/lib/api/generated';
import type { DownloadQueue } from '@/lib/downloads/download-queue';
import { formatBytes } from '@/lib/downloads/sizes';
import { findDownload, isReady, sumBytes, type Download } from '@/lib/downloads/transitions';

export const DownloadQueueContext = createContext<DownloadQueue | null>(null);

export function useDownloadQueue(): DownloadQueue {
  const queue = use(DownloadQueueContext);
  if (!queue) throw new Error('useDownloadQueue requires a DownloadsProvider.');
  return queue;
}

export function useDownloads(): Download[] {
  return useStore(useDownloadQueue().store, (state) => state.downloads);
}

export function useDownload(classId: number): Download | undefined {
  return useStore(useDownloadQueue().store, (state) => findDownload(state.downloads, classId));
}

/** Returns how much of `download` has arrived, as a whole percentage. */
export function useDownloadPercent(download: Download): number {
  return useStore(useDownloadQueue().progressStore, ({ receivedBytes }) =>
    download.state === 'downloading' && receivedBytes > 0
      ? Math.floor((100 * receivedBytes) / download.bytes)
      : 0,
  );
}

/** The classes whose downloads are ready. */
export function useDownloadedClasses(): ClassItem[] {
  return useDownloads()
    .filter(isReady)
    .map(({ classItem }) => classItem);
}

/** The class as it was stored with its download, for use without a connection. */
export function useDownloadedClassDetail(classId: number): ClassDetail | undefined {
  const download = useDownload(classId);
  return download?.state === 'ready' ? download.classItem : undefined;
}

/** The formatted size of all ready downloads, such as "1.2 GB", or undefined if there is none. */
export function useDownloadsSizeLabel(): string | undefined {
  const { formatNumber } = useFormatter();
  const ready = useDownloads().filter(isReady);
  return ready.length > 0 ? formatBytes(sumBytes(ready), formatNumber) : undefined;
}

/** The device's free space. It is read again on foreground, and when `usedBytes` changes. */
export function useFreeBytes(usedBytes: number): number {
  const { getFreeBytes } = useServices().downloadStorage;
  return useQuery({
    queryKey: ['freeBytes', usedBytes],
    queryFn: getFreeBytes,
    initialData: getFreeBytes,
    staleTime: 0,
  }).data;
}
