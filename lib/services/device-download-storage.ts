import { Directory, File, Paths } from 'expo-file-system';

import type { DownloadStorage, FileDownload } from '@/lib/services/download-storage';
import { excludeFromBackup } from '@/modules/backup-exclusion';

const DOWNLOADS_DIRECTORY = 'downloads';

// Paths are resolved on each use, because an iOS update can move the app's container.
function getFile(localPath: string): File {
  return new File(Paths.document, DOWNLOADS_DIRECTORY, localPath);
}

function getPartialFile(localPath: string): File {
  return getFile(`${localPath}.part`);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function deleteFile(localPath: string): Promise<void> {
  deleteIfPresent(getPartialFile(localPath));
  deleteIfPresent(getFile(localPath));
}

function transferFile({ url, signal, onProgress }: FileDownload, target: File): Promise<unknown> {
  return new Promise((resolve, reject) => {
    // On Android, a cancelled task may never settle its own promise.
    signal.addEventListener('abort', () => reject(new Error('The download was aborted.')));
    File.createDownloadTask(url, target, {
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
      .downloadAsync()
      .then(resolve, reject);
  });
}

async function downloadFile(download: FileDownload): Promise<void> {
  const { localPath, expectedBytes } = download;
  const partialFile = getPartialFile(localPath);
  partialFile.parentDirectory.create({ intermediates: true, idempotent: true });
  excludeFromBackup(partialFile.parentDirectory.uri);
  deleteIfPresent(partialFile);
  try {
    await transferFile(download, partialFile);
    if (partialFile.size !== expectedBytes) {
      throw new Error(`The download has ${partialFile.size} bytes, expected ${expectedBytes}.`);
    }
    await partialFile.move(getFile(localPath), { overwrite: true });
  } catch (error) {
    await deleteFile(localPath);
    throw error;
  }
}

export const deviceDownloadStorage: DownloadStorage = {
  getFreeBytes: () => Paths.availableDiskSpace,
  downloadFile,
  findFileUri: async (localPath) => {
    const file = getFile(localPath);
    return file.exists ? file.uri : null;
  },
  deleteFile,
  deleteAccountFiles: async (userId) =>
    deleteIfPresent(new Directory(Paths.document, DOWNLOADS_DIRECTORY, userId)),
};
