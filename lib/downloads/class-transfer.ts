import { getErrorStatus } from '@/lib/api/errors';
import { http } from '@/lib/api/http';
import {
  hasEnoughSpace,
  markDownloading,
  markFailed,
  markReady,
  type Download,
  type DownloadFailure,
} from '@/lib/downloads/transitions';
import { fetchPlayableClass, SubscriptionRequiredError } from '@/lib/player/playback-source';
import type { DownloadStorage, FileDownload } from '@/lib/services/download-storage';

type TransferOptions = Pick<FileDownload, 'signal' | 'onProgress'> & {
  files: DownloadStorage;
  /** Receives the download with its exact size, before the first byte is transferred. */
  onStart: (download: Download) => void;
};

function classifyFailure(error: unknown): DownloadFailure {
  const status = getErrorStatus(error);
  if (status === 403 || error instanceof SubscriptionRequiredError) return 'forbidden';
  return status === 404 ? 'notFound' : 'interrupted';
}

/** Downloads a class's video from a newly signed URL. Resolves to a ready or failed download. */
export async function transferClass(
  download: Download,
  { files, signal, onStart, onProgress }: TransferOptions,
): Promise<Download> {
  try {
    const detail = await fetchPlayableClass(download.classId, signal);
    const url = detail.videoUrl;
    // The file system's download task exposes neither the HTTP status nor the size in advance.
    const { headers } = await http.head(url, { signal });
    const expectedBytes = Number(headers['content-length']);
    if (!expectedBytes) return markFailed(download, 'interrupted');
    if (!hasEnoughSpace(expectedBytes, files.getFreeBytes()))
      return markFailed(download, 'noSpace');

    const started = markDownloading(download, expectedBytes);
    onStart(started);
    await files.downloadFile({
      url,
      localPath: download.localPath,
      expectedBytes,
      signal,
      onProgress,
    });
    return markReady(started, detail, new Date());
  } catch (error) {
    return markFailed(download, classifyFailure(error));
  }
}
