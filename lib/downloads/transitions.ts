import type { ClassDetail, ClassItem } from '@/lib/api/generated';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';

/** Space that downloads always leave free on the device. */
const RESERVED_BYTES = 200 * BYTES_PER_MB;

export type DownloadFailure = 'interrupted' | 'forbidden' | 'notFound' | 'noSpace' | 'fileMissing';

type DownloadFile = { classId: number; classItem: ClassItem; localPath: string; bytes: number };

export type ReadyDownload = DownloadFile & {
  state: 'ready';
  classItem: ClassDetail;
  downloadedAt: string;
};

export type Download =
  | (DownloadFile & { state: 'queued' | 'downloading' })
  | (DownloadFile & { state: 'failed'; failure: DownloadFailure })
  | ReadyDownload;

/** `bytes` is the catalogue's estimate, until the server reports the file's exact size. */
export function createQueuedDownload(classItem: ClassItem, userId: string): Download {
  return {
    classId: classItem.id,
    classItem,
    localPath: `${userId}/${classItem.id}.mp4`,
    bytes: classItem.sizeMb * BYTES_PER_MB,
    state: 'queued',
  };
}

export function markDownloading(download: Download, bytes = download.bytes): Download {
  return { ...download, state: 'downloading', bytes };
}

/** Keeps `detail` for use offline, without its signed URLs. */
export function markReady(download: Download, detail: ClassDetail, now: Date): ReadyDownload {
  const classItem = { ...detail, videoUrl: null, streamUrl: null };
  return { ...download, state: 'ready', classItem, downloadedAt: now.toISOString() };
}

export function markFailed(download: Download, failure: DownloadFailure): Download {
  return { ...download, state: 'failed', failure };
}

export function isPending({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}

export function isReady(download: Download): download is ReadyDownload {
  return download.state === 'ready';
}

export function findDownload(downloads: Download[], classId: number): Download | undefined {
  return downloads.find((download) => download.classId === classId);
}

export function omitDownload(downloads: Download[], classId: number): Download[] {
  return downloads.filter((download) => download.classId !== classId);
}

/** Replaces the download of the same class. One that has been removed is not added again. */
export function replaceDownload(downloads: Download[], changed: Download): Download[] {
  return downloads.map((download) => (download.classId === changed.classId ? changed : download));
}

export function sumBytes(downloads: Download[]): number {
  return downloads.reduce((total, { bytes }) => total + bytes, 0);
}

export function hasEnoughSpace(requiredBytes: number, freeBytes: number): boolean {
  return freeBytes >= requiredBytes + RESERVED_BYTES;
}
