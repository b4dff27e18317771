import { act, screen } from '@testing-library/react-native';

import { apiMock } from '@/__tests__/support/api-mock';
import { buildClass, buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { advanceTime, pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass, storeReadyDownload } from '@/__tests__/support/playback';
import { renderScreen } from '@/__tests__/support/render-screen';
import { DownloadAction } from '@/components/downloads/download-action';
import { DownloadWeekButton } from '@/components/downloads/download-week-button';
import { Button } from '@/components/ui/button';
import { useFavourite } from '@/hooks/use-favourite';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';

const classItem = buildClass();
const favourites = [{ classId: 1, createdAt: '2027-01-01T00:00:00Z' }];

function ControlsScreen() {
  const { toggleFavourite } = useFavourite(classItem);
  return (
    <>
      <Button label="Favourite" onPress={toggleFavourite} />
      <DownloadAction classItem={classItem} />
      <DownloadWeekButton classes={[classItem, buildClass({ id: 2 }), classItem]} />
    </>
  );
}

async function renderControls(snapshotOverrides = {}, services = {}) {
  const snapshot = buildSnapshot({ favourites, ...snapshotOverrides });
  const result = await renderScreen(ControlsScreen, { snapshot, services });
  return { ...result, storage: result.services.downloadStorage };
}

beforeEach(() => {
  mockPlayableClass();
  mockPlayableClass({ id: 2 });
});

describe('the Download tile', () => {
  it('shows progress', async () => {
    const { storage } = await renderControls();
    await pressButton('Download');
    act(() => storage.transfers[0].onProgress(64 * BYTES_PER_MB));
    expect(screen.getByText('Download 64%')).toBeOnTheScreen();
  });

  it('cancels a download in progress', async () => {
    const { storage } = await renderControls();
    await pressButton('Download');
    await pressButton('Download 0%. Cancel');
    expect(storage.transfers[0].signal.aborted).toBe(true);
    expect(screen.getByText('Download')).toBeOnTheScreen();
  });

  it('offers to favourite a class first', async () => {
    const { storage, getMemberData } = await renderControls({ favourites: [] });
    await pressButton('Download');
    await pressButton('Add and download');
    expect(getMemberData().favourites).toMatchObject([{ classId: 1 }]);
    expect(storage.transfers).toHaveLength(1);
  });

  it('downloads nothing if the user declines to favourite the class', async () => {
    const { storage } = await renderControls({ favourites: [] });
    await pressButton('Download');
    await pressButton('Cancel');
    expect(storage.transfers).toEqual([]);
  });

  it('says "Not enough space"', async () => {
    const { storage } = await renderControls();
    storage.device.freeBytes = 250 * BYTES_PER_MB;
    await pressButton('Download');
    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });

  it.each([
    [403, /Check that your membership is active/],
    [404, /is no longer available/],
  ])('shows an error for status %d', async (status, expected) => {
    apiMock.onHead('https://api.test/1.mp4').reply(status);
    await renderControls();
    await pressButton('Download');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('offers a new download when the file is missing', async () => {
    const downloadStorage = await storeReadyDownload();
    downloadStorage.localPaths.clear();
    await renderControls({}, { downloadStorage });
    await pressButton('Download again');
    expect(downloadStorage.transfers).toHaveLength(1);
  });
});

it.each(['Download', 'Download this week'])(
  '"%s" opens the Paywall for a visitor',
  async (name) => {
    const { onNavigate, storage } = await renderControls({
      entitlement: buildEntitlement({ status: 'none' }),
    });
    await pressButton(name);
    expect(onNavigate).toHaveBeenCalledWith('Paywall', undefined);
    expect(storage.transfers).toEqual([]);
  },
);

describe('"Download this week"', () => {
  it('favourites and queues each class once', async () => {
    const { getMemberData } = await renderControls({ favourites: [] });
    await pressButton('Download this week');
    expect(getMemberData().favourites).toHaveLength(2);
    expect(screen.getByText('Downloading 1 of 2')).toBeOnTheScreen();
  });

  it('queues the classes that fit, and says that the rest do not', async () => {
    const { storage } = await renderControls();
    storage.device.freeBytes = 350 * BYTES_PER_MB;
    await pressButton('Download this week');
    storage.transfers[0].completeTransfer();
    await advanceTime();
    expect([...storage.localPaths]).toEqual(['hannah/1.mp4']);
    expect(screen.getByText(/^Not enough space/)).toBeOnTheScreen();
  });
});

describe('removing a favourite', () => {
  it('does not ask if it has no download', async () => {
    const { getMemberData } = await renderControls();
    await pressButton('Favourite');
    expect(getMemberData().favourites).toEqual([]);
  });

  it.each([
    ['Remove', 0],
    ['Cancel', 1],
  ])('with a download, answered "%s", leaves %d favourite and file', async (answer, expected) => {
    const { storage, getMemberData } = await renderControls(
      {},
      { downloadStorage: await storeReadyDownload() },
    );
    await pressButton('Favourite');
    await pressButton(answer);
    expect(getMemberData().favourites).toHaveLength(expected);
    expect(storage.localPaths.size).toBe(expected);
  });
});
