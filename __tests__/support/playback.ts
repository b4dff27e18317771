import AsyncStorage from '@react-native-async-storage/async-storage';

import { apiMock } from '@/__tests__/support/api-mock';
import { buildClass } from '@/__tests__/support/builders';
import { createFakeDownloadStorage } from '@/__tests__/support/fake-download-storage';
import type { ClassDetail } from '@/lib/api/generated';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';
import { createQueuedDownload, markReady } from '@/lib/downloads/transitions';

export const DOWNLOADS_KEY = 'ritma.account.hannah.downloads';

export function buildPlayableClass(overrides: Partial<ClassDetail> = {}): ClassDetail {
  return {
    ...buildClass(),
    description: 'Slow, precise mat work.',
    chapters: [
      { title: 'Warm-up', startSeconds: 0 },
      { title: 'Side body series', startSeconds: 600 },
      { title: 'Cool-down', startSeconds: 1500 },
    ],
    coachPhotoUrl: 'https://api.test/coach.webp',
    previewUrl: 'https://api.test/preview.mp4',
    videoUrl: `https://api.test/${overrides.id ?? 1}.mp4`,
    streamUrl: null,
    ...overrides,
  };
}

/** Makes the API serve a class, and its video's size. */
export function mockPlayableClass(overrides: Partial<ClassDetail> = {}) {
  const detail = buildPlayableClass(overrides);
  const headers = { 'content-length': String(detail.sizeMb * BYTES_PER_MB) };
  apiMock.onGet(`/classes/${detail.id}`).reply(200, detail);
  if (detail.videoUrl) apiMock.onHead(detail.videoUrl).reply(200, undefined, headers);
  return detail;
}

/** Makes the API accept the playback position of class 1. */
export function mockPositionUpload() {
  apiMock
    .onPut('/playback-positions/1')
    .reply(({ data }) => [200, { ...JSON.parse(data), classId: 1 }]);
}

/** Stores class 1 as a ready download, and returns the storage that holds its file. */
export async function storeReadyDownload() {
  const detail = buildPlayableClass();
  const download = markReady(createQueuedDownload(detail, 'hannah'), detail, new Date());
  await AsyncStorage.setItem(
    DOWNLOADS_KEY,
    JSON.stringify({ version: 1, state: { downloads: [download] } }),
  );
  const downloadStorage = createFakeDownloadStorage();
  downloadStorage.localPaths.add(download.localPath);
  return downloadStorage;
}
