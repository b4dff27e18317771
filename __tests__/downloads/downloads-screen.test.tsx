import { act, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/interactions';
import { mockPlayableClass, storeReadyDownload } from '@/__tests__/support/playback';
import { renderScreen } from '@/__tests__/support/render-screen';
import { DownloadsScreen } from '@/app/downloads/downloads-screen';
import { BYTES_PER_MB } from '@/lib/downloads/sizes';

async function renderWithDownload(snapshot = buildSnapshot()) {
  const services = { downloadStorage: await storeReadyDownload() };
  return renderScreen(DownloadsScreen, { snapshot, services });
}

it('leads to Explore when there are no downloads', async () => {
  const { onNavigate } = await renderScreen(DownloadsScreen);
  await pressButton('Find a class');
  expect(onNavigate).toHaveBeenCalledWith('Explore', expect.objectContaining({ screen: 'Home' }));
});

it('shows sizes and free space', async () => {
  await renderWithDownload();
  expect(screen.getByText('30 min · 100 MB')).toBeOnTheScreen();
  expect(screen.getByText('100 MB of classes')).toBeOnTheScreen();
  expect(screen.getByText('10 GB free')).toBeOnTheScreen();
});

it('opens a downloaded class', async () => {
  const { onNavigate } = await renderWithDownload();
  await pressButton(/30 min/);
  expect(onNavigate).toHaveBeenCalledWith('ClassDetail', { classId: 1 });
});

it('deletes a download after asking', async () => {
  const { services } = await renderWithDownload();
  await pressButton('Delete the download of Deep Core Pilates');
  await pressButton('Delete');
  expect(services.downloadStorage.localPaths.size).toBe(0);
  expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
});

it('shows the progress of a retried download', async () => {
  mockPlayableClass();
  const downloadStorage = await storeReadyDownload();
  downloadStorage.localPaths.clear();
  await renderScreen(DownloadsScreen, { services: { downloadStorage } });
  await pressButton('Retry downloading Deep Core Pilates');
  await pressButton('Add and download');
  act(() => downloadStorage.transfers[0].onProgress(64 * BYTES_PER_MB));
  expect(screen.getByText('64% · 64 of 100 MB')).toBeOnTheScreen();
});

it('says that downloads are locked once the membership has ended', async () => {
  await renderWithDownload(buildSnapshot({ entitlement: buildEntitlement({ status: 'expired' }) }));
  expect(screen.getByText(/Your membership has ended/)).toBeOnTheScreen();
});

it('does not call a download ready to play once the membership has ended', async () => {
  await renderWithDownload(buildSnapshot({ entitlement: buildEntitlement({ status: 'expired' }) }));
  expect(screen.getByRole('heading', { name: 'On this device' })).toBeOnTheScreen();
});

it('asks the user to go online 8 days after the last entitlement check', async () => {
  const { account } = await renderWithDownload();
  act(
    () =>
      void account.memberStore.setState({ entitlementCheckedAt: subDays(Date.now(), 8).getTime() }),
  );
  expect(screen.getByText(/Go online to unlock your downloads/)).toBeOnTheScreen();
});
