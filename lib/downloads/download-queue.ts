import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type { ClassItem } from '@/lib/api/generated';
import type { Account } from '@/lib/auth/session';
import { transferClass } from '@/lib/downloads/class-transfer';
import {
  createDownloadStore,
  DOWNLOADS_STORAGE_KEY,
  type DownloadStore,
} from '@/lib/downloads/download-store';
import {
  createQueuedDownload,
  findDownload,
  hasEnoughSpace,
  isPending,
  isReady,
  markDownloading,
  markFailed,
  omitDownload,
  replaceDownload,
  sumBytes,
  type Download,
} from '@/lib/downloads/transitions';
import type { PlaybackSource } from '@/lib/player/playback-source';
import type { DownloadStorage } from '@/lib/services/download-storage';

export type DownloadQueue = {
  store: DownloadStore;
  /** Progress of the one active transfer. It is separate from `store`, which persists each change. */
  progressStore: StoreApi<{ receivedBytes: number }>;
  /** Loads the stored list and continues it. Returns the function that stops the queue. */
  startQueue: () => () => void;
  /** Queues a new or failed download. Returns false if the device has not enough space. */
  enqueueClass: (classItem: ClassItem) => boolean;
  /** Cancels or deletes a download. */
  removeDownload: (classId: number) => Promise<void>;
  findLocalSource: (classId: number) => Promise<PlaybackSource | null>;
};

type QueueOptions = {
  account: Pick<Account, 'userId' | 'storage'>;
  files: DownloadStorage;
  /** Receives each download whose transfer has finished or failed. */
  onSettled: (download: Download) => void;
  reportError: (error: unknown) => void;
};

export function createDownloadQueue(options: QueueOptions): DownloadQueue {
  const { account, files, onSettled, reportError } = options;
  const store = createDownloadStore(account.storage);
  const progressStore = createStore(() => ({ receivedBytes: 0 }));
  const getDownloads = (): Download[] => store.getState().downloads;
  let activeTransfer: AbortController | null = null;
  let restoration = Promise.resolve();
  let isRunning = false;

  function saveDownload(download: Download): void {
    store.setState({ downloads: replaceDownload(getDownloads(), download) });
  }

  async function runTransfer(download: Download, signal: AbortSignal): Promise<void> {
    saveDownload(markDownloading(download));
    const result = await transferClass(download, {
      files,
      signal,
      onStart: saveDownload,
      onProgress: (receivedBytes) => progressStore.setState({ receivedBytes }),
    });
    const wasCancelled = findDownload(getDownloads(), download.classId)?.state !== 'downloading';
    if (wasCancelled || !isRunning) return files.deleteFile(download.localPath);
    saveDownload(result);
    onSettled(result);
  }

  function startNextTransfer(): void {
    const next = getDownloads().find(({ state }) => state === 'queued');
    if (!next || activeTransfer || !isRunning || !onlineManager.isOnline()) return;
    activeTransfer = new AbortController();
    runTransfer(next, activeTransfer.signal)
      .catch(reportError)
      .finally(() => {
        activeTransfer = null;
        progressStore.setState({ receivedBytes: 0 });
        startNextTransfer();
      });
  }

  /** Returns the URI of a ready download's file. If the file is missing, the download fails. */
  async function verifyFile(download: Download): Promise<string | null> {
    const uri = await files.findFileUri(download.localPath);
    if (!uri) saveDownload(markFailed(download, 'fileMissing'));
    return uri;
  }

  async function restoreDownloads(): Promise<void> {
    await store.persist.rehydrate();
    const hasStoredList = (await account.storage.getItem(DOWNLOADS_STORAGE_KEY)) !== null;
    // The files of an unreadable list would otherwise use space that the user cannot free.
    if (hasStoredList && getDownloads().length === 0) {
      await files.deleteAccountFiles(account.userId);
    }
    for (const download of getDownloads().filter(({ state }) => state === 'downloading')) {
      await files.deleteFile(download.localPath);
      saveDownload(markFailed(download, 'interrupted'));
    }
    await Promise.all(getDownloads().filter(isReady).map(verifyFile));
  }

  function startQueue(): () => void {
    isRunning = true;
    restoration = restoreDownloads().catch(reportError).then(startNextTransfer);
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
      if (isOnline) startNextTransfer();
      // An iOS background transfer would wait for a connection without reporting a failure.
      else activeTransfer?.abort();
    });
    return () => {
      isRunning = false;
      unsubscribeFromNetwork();
      activeTransfer?.abort();
    };
  }

  function enqueueClass(classItem: ClassItem): boolean {
    const existing = findDownload(getDownloads(), classItem.id);
    if (existing && existing.state !== 'failed') return true;
    const queued = createQueuedDownload(classItem, account.userId);
    const downloads = [...omitDownload(getDownloads(), classItem.id), queued];
    const { receivedBytes } = progressStore.getState();
    const requiredBytes = sumBytes(downloads.filter(isPending)) - receivedBytes;
    if (!hasEnoughSpace(requiredBytes, files.getFreeBytes())) return false;
    store.setState({ downloads });
    startNextTransfer();
    return true;
  }

  async function removeDownload(classId: number): Promise<void> {
    const download = findDownload(getDownloads(), classId);
    if (download?.state === 'downloading') activeTransfer?.abort();
    if (download?.state === 'ready') await files.deleteFile(download.localPath);
    store.setState({ downloads: omitDownload(getDownloads(), classId) });
  }

  async function findLocalSource(classId: number): Promise<PlaybackSource | null> {
    await restoration;
    const download = findDownload(getDownloads(), classId);
    if (download?.state !== 'ready') return null;
    const uri = await verifyFile(download);
    return uri ? { uri, chapters: download.classItem.chapters } : null;
  }

  return { store, progressStore, startQueue, enqueueClass, removeDownload, findLocalSource };
}
