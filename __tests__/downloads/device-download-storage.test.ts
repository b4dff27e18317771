import { Directory, File, Paths } from 'expo-file-system';

import { createPendingPromise } from '@/__tests__/support/promises';
import { deviceDownloadStorage as storage } from '@/lib/services/device-download-storage';
import { excludeFromBackup } from '@/modules/backup-exclusion';

// expo-file-system runs on its own in-memory mock. Only its network task is replaced here.
jest.mock('@/modules/backup-exclusion');

const LOCAL_PATH = 'hannah/1.mp4';
const VIDEO_BYTES = 10;

/** Makes the next task write `byteCount` bytes and then settle as `finishTask` does. */
function mockDownloadTask(byteCount, finishTask = async () => {}) {
  jest.spyOn(File, 'createDownloadTask').mockImplementation((_url, target, { onProgress }) => ({
    downloadAsync: async () => {
      target.create();
      target.write(new Uint8Array(byteCount));
      onProgress({ bytesWritten: byteCount, totalBytes: VIDEO_BYTES });
      await finishTask();
      return target;
    },
  }));
}

function startDownload(overrides = {}) {
  return storage.downloadFile({
    url: 'https://api.test/1.mp4',
    localPath: LOCAL_PATH,
    expectedBytes: VIDEO_BYTES,
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

function listFileNames(userId = 'hannah') {
  const directory = new Directory(Paths.document, 'downloads', userId);
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await storage.deleteAccountFiles('hannah');
  mockDownloadTask(VIDEO_BYTES);
});

describe('downloadFile', () => {
  it('stores the complete file in the documents directory', async () => {
    await startDownload();
    expect(listFileNames()).toEqual(['1.mp4']);
  });

  it('reports progress', async () => {
    const onProgress = jest.fn();
    await startDownload({ onProgress });
    expect(onProgress).toHaveBeenCalledWith(VIDEO_BYTES);
  });

  it('excludes the directory from backups', async () => {
    await startDownload();
    expect(excludeFromBackup).toHaveBeenCalledWith(expect.stringMatching(/downloads\/hannah\/?$/));
  });

  it('offers no file while the transfer is incomplete', async () => {
    mockDownloadTask(4, createPendingPromise);
    void startDownload();
    expect(listFileNames()).toEqual(['1.mp4.part']);
    expect(await storage.findFileUri(LOCAL_PATH)).toBeNull();
  });

  it('removes the partial file after an error', async () => {
    mockDownloadTask(4, () => Promise.reject(new Error('HTTP 403')));
    await expect(startDownload()).rejects.toThrow('HTTP 403');
    expect(listFileNames()).toEqual([]);
  });

  it('rejects a truncated file that the task reported as finished', async () => {
    mockDownloadTask(4);
    await expect(startDownload()).rejects.toThrow('has 4 bytes, expected 10');
    expect(listFileNames()).toEqual([]);
  });

  it('rejects on abort, even if the task never settles', async () => {
    mockDownloadTask(4, createPendingPromise);
    const controller = new AbortController();
    const download = startDownload({ signal: controller.signal });
    controller.abort();
    await expect(download).rejects.toThrow('aborted');
    expect(listFileNames()).toEqual([]);
  });

  it('replaces the partial file of an earlier attempt', async () => {
    mockDownloadTask(4, createPendingPromise);
    void startDownload();
    mockDownloadTask(VIDEO_BYTES);
    await startDownload();
    expect(listFileNames()).toEqual(['1.mp4']);
  });
});

it('resolves a path against the current documents directory', async () => {
  const movedDocuments = new Directory(Paths.cache, 'moved');
  const file = new File(movedDocuments, 'downloads', LOCAL_PATH);
  file.create({ intermediates: true });
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(movedDocuments);
  expect(await storage.findFileUri(LOCAL_PATH)).toBe(file.uri);
});

it('deletes a file', async () => {
  await startDownload();
  await storage.deleteFile(LOCAL_PATH);
  expect(listFileNames()).toEqual([]);
});

it('deletes only the given account’s files', async () => {
  await startDownload();
  await startDownload({ localPath: 'maria/1.mp4' });
  await storage.deleteAccountFiles('hannah');
  expect([listFileNames('hannah'), listFileNames('maria')]).toEqual([[], ['1.mp4']]);
});

it('reports the device’s free space', () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1234);
  expect(storage.getFreeBytes()).toBe(1234);
});
