import axios from 'axios';
import { Platform } from 'react-native';
import { create } from 'zustand';

import { BYTES_PER_MB } from '@/lib/downloads/sizes';
import { deviceDownloadStorage } from '@/lib/services/device-download-storage';
import type { DownloadStorage } from '@/lib/services/download-storage';

const PREVIEW_FREE_BYTES = 18_400 * BYTES_PER_MB;

/** `freeBytes` replaces the device's free space, unless it is null. */
export const useFreeSpaceOverride = create<{ freeBytes: number | null }>(() => ({
  freeBytes: null,
}));

const objectUrlByPath = new Map<string, string>();

function openCache(): Promise<Cache> {
  return caches.open('ritma-downloads');
}

async function deleteCachedFile(localPath: string): Promise<void> {
  URL.revokeObjectURL(objectUrlByPath.get(localPath) ?? '');
  objectUrlByPath.delete(localPath);
  await (await openCache()).delete(`/${localPath}`);
}

/** Keeps real video bytes in the browser's Cache Storage, so they survive a reload. */
const browserDownloadStorage: DownloadStorage = {
  getFreeBytes: () => PREVIEW_FREE_BYTES,
  downloadFile: async ({ url, localPath, signal, onProgress }) => {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    await (await openCache()).put(`/${localPath}`, new Response(data));
  },
  findFileUri: async (localPath) => {
    const response = await (await openCache()).match(`/${localPath}`);
    if (!response) return null;
    const objectUrl = objectUrlByPath.get(localPath) ?? URL.createObjectURL(await response.blob());
    objectUrlByPath.set(localPath, objectUrl);
    return objectUrl;
  },
  deleteFile: deleteCachedFile,
  deleteAccountFiles: async (userId) => {
    const requests = await (await openCache()).keys();
    const localPaths = requests.map(({ url }) => new URL(url).pathname.slice(1));
    await Promise.all(
      localPaths.filter((path) => path.startsWith(`${userId}/`)).map(deleteCachedFile),
    );
  },
};

export function createDevDownloadStorage(): DownloadStorage {
  const storage = Platform.OS === 'web' ? browserDownloadStorage : deviceDownloadStorage;
  return {
    ...storage,
    getFreeBytes: () => useFreeSpaceOverride.getState().freeBytes ?? storage.getFreeBytes(),
  };
}
