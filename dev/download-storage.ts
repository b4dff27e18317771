import type { DownloadStorage } from '@/lib/services/download-storage';
// PLACEHOLDER
export function createDevDownloadStorage(): DownloadStorage {
  return { deleteAccountFiles: async () => {} };
}
