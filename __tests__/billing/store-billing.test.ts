import { apiMock, listRequestBodies } from '@/__tests__/support/api-mock';
import { buildEntitlement } from '@/__tests__/support/builders';
import { signIn } from '@/__tests__/support/session';
import { StoreError } from '@/lib/services/billing';
import { createStoreBilling } from '@/lib/services/store-billing';

const PRODUCT_ID = 'app.ritma.quarterly';
const OWNERSHIP_ERROR = { code: 'purchase_owned_by_other_account', message: 'Not yours.' };

const entitlement = buildEntitlement();
const transaction = { id: '7', productId: PRODUCT_ID, receipt: 'signed', isPaid: true };
const monthlyTransaction = { ...transaction, productId: 'app.ritma.monthly', receipt: 'previous' };
const paidPhase = { price: 34.99, currencyCode: 'GBP', formattedPrice: '£34.99', period: 'P3M' };
const trialPhase = { ...paidPhase, price: 0, period: 'P1W' };

let storeModule;
let billing;

beforeEach(async () => {
  storeModule = {
    store: 'apple',
    listOffers: jest.fn(async () => [
      { productId: PRODUCT_ID, offerToken: 'base', phases: [paidPhase] },
      { productId: PRODUCT_ID, offerToken: 'trial', phases: [trialPhase, paidPhase] },
      { productId: 'app.ritma.monthly', offerToken: 'monthly', phases: [paidPhase] },
    ]),
    requestPurchase: jest.fn(async () => ({ isCancelled: false, transactions: [transaction] })),
    listCurrentTransactions: jest.fn(async () => []),
    listUnfinishedTransactions: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
    syncTransactions: jest.fn(async () => {}),
  };
  billing = createStoreBilling(storeModule);
  apiMock.onPost('/billing/purchases').reply(200, entitlement);
  await signIn();
});

describe('getOffers', () => {
  it('lists the shortest term first', async () => {
    expect((await billing.getOffers()).map(({ term }) => term)).toEqual(['monthly', 'quarterly']);
  });

  it('rejects with a StoreError during an outage', async () => {
    storeModule.listOffers.mockRejectedValue(new Error('unavailable'));
    await expect(billing.getOffers()).rejects.toBeInstanceOf(StoreError);
  });

  it('rejects with a StoreError if the store has none of the products', async () => {
    storeModule.listOffers.mockResolvedValue([]);
    await expect(billing.getOffers()).rejects.toBeInstanceOf(StoreError);
  });
});

describe('purchase', () => {
  it('gives the store the user id and the trial offer', async () => {
    await billing.purchase('quarterly');
    expect(storeModule.requestPurchase).toHaveBeenCalledWith({
      productId: PRODUCT_ID,
      accountId: 'hannah',
      offerToken: 'trial',
    });
  });

  it('sends the receipt to the server', async () => {
    await billing.purchase('quarterly');
    expect(listRequestBodies('post', '/billing')).toEqual([{ store: 'apple', receipt: 'signed' }]);
  });

  it('returns the entitlement that the server grants', async () => {
    expect(await billing.purchase('quarterly')).toEqual({ status: 'verified', entitlement });
  });

  it('finishes a verified transaction', async () => {
    await billing.purchase('quarterly');
    expect(storeModule.finishTransaction).toHaveBeenCalledWith('7');
  });

  it('verifies a Google Play purchase, which has no finishTransaction', async () => {
    const playModule = { ...storeModule, store: 'google', finishTransaction: undefined };
    const result = await createStoreBilling(playModule).purchase('quarterly');
    expect(result.status).toBe('verified');
    expect(listRequestBodies('post', '/billing')).toMatchObject([{ store: 'google' }]);
  });

  it('leaves the transaction unfinished if the server is unreachable', async () => {
    apiMock.onPost('/billing/purchases').networkError();
    expect(await billing.purchase('quarterly')).toEqual({ status: 'unverified' });
    expect(storeModule.finishTransaction).not.toHaveBeenCalled();
  });

  it('rejects if the server refuses the receipt', async () => {
    apiMock.onPost('/billing/purchases').reply(400, { code: 'receipt_invalid', message: 'No.' });
    await expect(billing.purchase('quarterly')).rejects.toMatchObject({
      response: { status: 400 },
    });
  });

  it.each([
    ['cancelled', { isCancelled: true, transactions: [] }],
    ['pending', { isCancelled: false, transactions: [] }],
    ['pending', { isCancelled: false, transactions: [{ ...transaction, isPaid: false }] }],
  ])('reports %s for the response %j', async (status, response) => {
    storeModule.requestPurchase.mockResolvedValue(response);
    expect(await billing.purchase('quarterly')).toEqual({ status });
  });

  it('replaces a subscription of another term, without a second trial', async () => {
    storeModule.listCurrentTransactions.mockResolvedValue([monthlyTransaction]);
    await billing.purchase('quarterly');
    expect(storeModule.requestPurchase).toHaveBeenCalledWith(
      expect.objectContaining({ replacedReceipt: 'previous', offerToken: 'base' }),
    );
  });

  it('does not charge again for a term that the user owns', async () => {
    storeModule.listCurrentTransactions.mockResolvedValue([transaction]);
    expect(await billing.purchase('quarterly')).toEqual({ status: 'verified', entitlement });
    expect(storeModule.requestPurchase).not.toHaveBeenCalled();
  });

  it('starts no second purchase while one awaits payment', async () => {
    storeModule.listCurrentTransactions.mockResolvedValue([{ ...transaction, isPaid: false }]);
    expect(await billing.purchase('monthly')).toEqual({ status: 'pending' });
    expect(storeModule.requestPurchase).not.toHaveBeenCalled();
  });

  it('does not charge if another account owns the store’s subscription', async () => {
    storeModule.listCurrentTransactions.mockResolvedValue([monthlyTransaction]);
    apiMock.onPost('/billing/purchases').reply(409, OWNERSHIP_ERROR);
    await expect(billing.purchase('quarterly')).rejects.toMatchObject({
      response: { status: 409 },
    });
    expect(storeModule.requestPurchase).not.toHaveBeenCalled();
  });
});

describe('restore', () => {
  it('verifies the subscription that synchronizing brings to the device', async () => {
    storeModule.syncTransactions.mockImplementation(async () => {
      storeModule.listCurrentTransactions.mockResolvedValue([transaction]);
    });
    expect(await billing.restore()).toEqual(entitlement);
  });

  it('returns the server’s entitlement if the store has no subscription', async () => {
    apiMock.onGet('/entitlement').reply(200, buildEntitlement({ status: 'expired' }));
    expect(await billing.restore()).toMatchObject({ status: 'expired' });
  });

  it('rejects if another account owns the subscription', async () => {
    storeModule.listCurrentTransactions.mockResolvedValue([transaction]);
    apiMock.onPost('/billing/purchases').reply(409, OWNERSHIP_ERROR);
    await expect(billing.restore()).rejects.toMatchObject({ response: { data: OWNERSHIP_ERROR } });
  });
});

describe('recoverPurchases', () => {
  it('skips a purchase that is not paid yet', async () => {
    storeModule.listUnfinishedTransactions.mockResolvedValue([{ ...transaction, isPaid: false }]);
    expect(await billing.recoverPurchases()).toBeNull();
  });

  it('finishes this account’s purchase and leaves another account’s unfinished', async () => {
    const otherTransaction = { ...monthlyTransaction, id: '6' };
    storeModule.listUnfinishedTransactions.mockResolvedValue([otherTransaction, transaction]);
    apiMock
      .onPost('/billing/purchases')
      .reply(({ data }) => (data.includes('signed') ? [200, entitlement] : [409, OWNERSHIP_ERROR]));
    expect(await billing.recoverPurchases()).toEqual(entitlement);
    expect(storeModule.finishTransaction.mock.calls).toEqual([['7']]);
  });

  it('rejects on a server error, so that the caller retries', async () => {
    storeModule.listUnfinishedTransactions.mockResolvedValue([transaction]);
    apiMock.onPost('/billing/purchases').reply(503);
    await expect(billing.recoverPurchases()).rejects.toMatchObject({ response: { status: 503 } });
  });
});
