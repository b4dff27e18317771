import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { apiMock, mockSnapshot } from '@/__tests__/support/api-mock';
import { buildEntitlement, buildSnapshot } from '@/__tests__/support/builders';
import { renderScreen } from '@/__tests__/support/render-screen';
import { approvePendingPurchase, useFakeStore } from '@/dev/fakeBilling';
import { usePurchaseRecovery } from '@/hooks/use-purchase-recovery';

function PurchaseRecovery() {
  usePurchaseRecovery();
  return null;
}

async function launchApp({ isPaid = true, status = 'none' } = {}) {
  useFakeStore.setState({
    unfinishedTransaction: { id: '1', productId: 'app.ritma.monthly', receipt: 'signed', isPaid },
  });
  const snapshot = buildSnapshot({ entitlement: buildEntitlement({ status }) });
  const { getMemberData } = await renderScreen(PurchaseRecovery, { snapshot });
  return { getStatus: () => getMemberData().entitlement.status };
}

/** After this, the server accepts a receipt and includes the entitlement in later snapshots. */
function acceptReceipts() {
  apiMock.onPost('/billing/purchases').reply(() => {
    apiMock.resetHandlers();
    mockSnapshot(buildSnapshot());
    return [200, buildEntitlement()];
  });
}

it('completes an interrupted purchase at launch', async () => {
  acceptReceipts();
  const { getStatus } = await launchApp();
  await waitFor(() => expect(getStatus()).toBe('active'));
});

it('welcomes the user when the store approves a pending purchase', async () => {
  acceptReceipts();
  await launchApp({ isPaid: false });
  act(approvePendingPurchase);
  expect(await screen.findByText(/Welcome to Ritma/)).toBeOnTheScreen();
});

it('retries until the server accepts the receipt', async () => {
  apiMock.onPost('/billing/purchases').reply(503);
  const { getStatus } = await launchApp();
  acceptReceipts();
  await waitFor(() => expect(getStatus()).toBe('active'), { timeout: 5000 });
});

it('checks the store again on reconnect', async () => {
  acceptReceipts();
  const { getStatus } = await launchApp({ isPaid: false });
  useFakeStore.setState(({ unfinishedTransaction }) => ({
    unfinishedTransaction: { ...unfinishedTransaction, isPaid: true },
  }));
  await act(async () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
  });
  await waitFor(() => expect(getStatus()).toBe('active'));
});

it('finishes a renewal without a welcome message', async () => {
  acceptReceipts();
  await launchApp({ status: 'active' });
  await waitFor(() => expect(useFakeStore.getState().unfinishedTransaction).toBeNull());
  expect(screen.queryByText(/Welcome to Ritma/)).not.toBeOnTheScreen();
});
