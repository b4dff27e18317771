import { BYTES_PER_MB } from '@/lib/downloads/sizes';
import type { FileDownload } from '@/lib/services/download-storage';

type FakeTransfer = FileDownload & { completeTransfer: () => void; failTransfer: () => void };

/** Keeps files in memory. A transfer stays open until the test completes or fails it. */
export function createFakeDownloadStorage() {
  const device = { freeBytes: 10_000 * BYTES_PER_MB, containerUri: 'file:///container' };
  const localPaths = new Set<string>();
  const transfers: FakeTransfer[] = [];
  return {
    device,
    localPaths,
    transfers,
    getFreeBytes: () => device.freeBytes,
    downloadFile: (download: FileDownload) =>
      new Promise<void>((resolve, reject) => {
        const failTransfer = () => reject(new Error('The transfer failed.'));
        const completeTransfer = () => {
          localPaths.add(download.localPath);
          resolve();
        };
        download.signal.addEventListener('abort', failTransfer);
        transfers.push({ ...download, completeTransfer, failTransfer });
      }),
    findFileUri: async (localPath: string) =>
      localPaths.has(localPath) ? `${device.containerUri}/${localPath}` : null,
    deleteFile: async (localPath: string) => void localPaths.delete(localPath),
    deleteAccountFiles: jest.fn(async (userId: string) => {
      for (const path of localPaths) if (path.startsWith(`${userId}/`)) localPaths.delete(path);
    }),
  };
}
