import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { apiMock } from '@/__tests__/support/api-mock';
import { createFakeDownloadStorage } from '@/__tests__/support/fake-download-storage';
import { advanceTime } from '@/__tests__/support/interactions';
import { DOWNLOADS_KEY, mockPlayableClass } from '@/__tests__/support/playback';
import { configureApi } from '@/lib/api/http';
import { createDownloadQueue } from '@/lib/downloads/download-queue';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';
import { openStorage } from '@/lib/storage/key-value-storage';

let storage;
let queue;
let stopQueue;

const getDownloads = () => queue.store.getState().downloads;

/** Starts a queue from what is stored, as the app does at launch. */
async function launchQueue(userId = 'hannah') {
  stopQueue?.();
  const account = { userId, storage: openStorage(`account.${userId}`) };
  queue = createDownloadQueue({
    account,
    files: storage,
    onSettled: jest.fn(),
    reportError: jest.fn(),
  });
  stopQueue = queue.startQueue();
  await advanceTime();
}

async function requestDownload(classItem = mockPlayableClass()) {
  const isQueued = queue.enqueueClass(classItem);
  await advanceTime();
  return isQueued;
}

async function completeLatestTransfer() {
  storage.transfers.at(-1).completeTransfer();
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  configureApi({ apiUrl: '', getToken: () => 'token', onUnauthorized: jest.fn() });
  storage = createFakeDownloadStorage();
  await launchQueue();
});

describe('queue', () => {
  it('downloads one class at a time, in order', async () => {
    await requestDownload();
    await requestDownload(mockPlayableClass({ id: 2 }));
    expect(getDownloads()).toMatchObject([{ state: 'downloading' }, { state: 'queued' }]);
    await completeLatestTransfer();
    expect(getDownloads()).toMatchObject([{ state: 'ready' }, { state: 'downloading' }]);
  });

  it('downloads a class once when it is requested twice', async () => {
    await requestDownload();
    await requestDownload();
    await completeLatestTransfer();
    expect(storage.transfers).toHaveLength(1);
  });

  it('starts the next class after a cancellation', async () => {
    await requestDownload();
    await requestDownload(mockPlayableClass({ id: 2 }));
    await queue.removeDownload(1);
    await advanceTime();
    expect(getDownloads()).toMatchObject([{ classId: 2, state: 'downloading' }]);
  });

  it('restarts a class that is requested again right after its cancellation', async () => {
    await requestDownload();
    void queue.removeDownload(1);
    await requestDownload();
    await completeLatestTransfer();
    expect(await queue.findLocalSource(1)).not.toBeNull();
  });

  it('waits for a connection before it starts', async () => {
    onlineManager.setOnline(false);
    await requestDownload();
    expect(getDownloads()).toMatchObject([{ state: 'queued' }]);
    onlineManager.setOnline(true);
    expect(getDownloads()).toMatchObject([{ state: 'downloading' }]);
  });
});

describe('free space', () => {
  it.each([
    [300, true],
    [299, false],
  ])('of %d MB accepts a 100 MB class: %s', async (freeMb, expected) => {
    storage.device.freeBytes = freeMb * BYTES_PER_MB;
    expect(await requestDownload()).toBe(expected);
  });

  it('of 900 MB refuses a second 500 MB class while the first is queued', async () => {
    storage.device.freeBytes = 900 * BYTES_PER_MB;
    await requestDownload(mockPlayableClass({ sizeMb: 500 }));
    expect(await requestDownload(mockPlayableClass({ id: 2, sizeMb: 500 }))).toBe(false);
  });

  it('does not count downloaded bytes twice', async () => {
    await requestDownload(mockPlayableClass({ sizeMb: 500 }));
    storage.transfers[0].onProgress(400 * BYTES_PER_MB);
    storage.device.freeBytes = 400 * BYTES_PER_MB;
    expect(await requestDownload(mockPlayableClass({ id: 2 }))).toBe(true);
  });

  it('is checked again when a queued class starts', async () => {
    await requestDownload();
    await requestDownload(mockPlayableClass({ id: 2 }));
    storage.device.freeBytes = 250 * BYTES_PER_MB;
    await completeLatestTransfer();
    expect(getDownloads()[1]).toMatchObject({ state: 'failed', failure: 'noSpace' });
  });
});

describe('failures', () => {
  it.each([
    [403, 'forbidden'],
    [404, 'notFound'],
    [503, 'interrupted'],
  ])('report status %d as %s', async (status, failure) => {
    const detail = mockPlayableClass();
    apiMock.onHead(detail.videoUrl).reply(status);
    await requestDownload(detail);
    expect(getDownloads()).toMatchObject([{ state: 'failed', failure }]);
  });

  it('report a withheld video as forbidden', async () => {
    await requestDownload(mockPlayableClass({ videoUrl: null }));
    expect(getDownloads()).toMatchObject([{ state: 'failed', failure: 'forbidden' }]);
  });

  it('include a dropped connection', async () => {
    await requestDownload();
    onlineManager.setOnline(false);
    await advanceTime();
    expect(getDownloads()).toMatchObject([{ state: 'failed', failure: 'interrupted' }]);
  });

  it('are retried with a newly signed URL', async () => {
    await requestDownload();
    storage.transfers[0].failTransfer();
    await advanceTime();
    await requestDownload(mockPlayableClass({ videoUrl: 'https://api.test/renewed.mp4' }));
    expect(storage.transfers[1].url).toBe('https://api.test/renewed.mp4');
  });
});

describe('after a restart', () => {
  it('the interrupted download has failed, and the next one starts', async () => {
    await requestDownload();
    await requestDownload(mockPlayableClass({ id: 2 }));
    await launchQueue();
    expect(getDownloads()).toMatchObject([{ state: 'failed' }, { state: 'downloading' }]);
  });

  describe('a ready download', () => {
    beforeEach(async () => {
      await requestDownload();
      await completeLatestTransfer();
    });

    it('has a relative path and no signed URL', async () => {
      await launchQueue();
      expect(getDownloads()).toMatchObject([
        { state: 'ready', localPath: 'hannah/1.mp4', classItem: { videoUrl: null } },
      ]);
    });

    it('has failed if its file is missing', async () => {
      storage.localPaths.clear();
      await launchQueue();
      expect(getDownloads()).toMatchObject([{ state: 'failed', failure: 'fileMissing' }]);
    });

    it('is not available to another account', async () => {
      await launchQueue('maria');
      expect(await queue.findLocalSource(1)).toBeNull();
    });

    it('is deleted if the stored list is unreadable', async () => {
      await AsyncStorage.setItem(DOWNLOADS_KEY, '{"state": {"downl');
      await launchQueue();
      expect(storage.localPaths.size).toBe(0);
    });
  });
});
