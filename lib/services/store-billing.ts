import { getErrorBody } from '@/lib/api/errors';
import { getEntitlement, submitPurchase, type Entitlement, type Term } from '@/lib/api/generated';
import { useSession } from '@/lib/auth/session';
import { isEntitled } from '@/lib/billing/access';
import { getProductId, TERMS } from '@/lib/billing/products';
import { findOffer, selectStoreOffer } from '@/lib/billing/store-offers';
import { StoreError, type Billing, type Offer, type PurchaseResult } from '@/lib/services/billing';
import type {
  PurchaseResponse,
  StoreBillingModule,
  StoreTransaction,
} from '@/modules/store-billing/types';

const REFUSAL_CODES = ['receipt_invalid', 'purchase_owned_by_other_account'];

/** Returns true if the server refused the receipt itself, so that a retry cannot succeed. */
function isReceiptRefusal(error: unknown): boolean {
  return REFUSAL_CODES.some((code) => code === getErrorBody(error)?.code);
}

function throwStoreError(cause: unknown): never {
  throw new StoreError('A call to the store failed.', { cause });
}

function selectPaid(transactions: StoreTransaction[]): StoreTransaction[] {
  return transactions.filter(({ isPaid }) => isPaid);
}

async function fetchEntitlement(): Promise<Entitlement> {
  return (await getEntitlement()).data;
}

export function createStoreBilling(storeModule: StoreBillingModule): Billing {
  const { store } = storeModule;

  /** Finishes the transaction only after the server accepts it, so an interruption loses nothing. */
  async function verifyTransaction({ id, receipt }: StoreTransaction): Promise<Entitlement> {
    const { data: entitlement } = await submitPurchase({ body: { store, receipt } });
    await storeModule.finishTransaction?.(id);
    return entitlement;
  }

  /** A refused receipt does not keep the others from being verified. */
  async function verifyTransactions(
    transactions: StoreTransaction[],
  ): Promise<{ entitlement: Entitlement | null; refusal: unknown }> {
    let entitlement: Entitlement | null = null;
    let refusal: unknown = null;
    for (const transaction of selectPaid(transactions)) {
      try {
        entitlement = await verifyTransaction(transaction);
      } catch (error) {
        if (!isReceiptRefusal(error)) throw error;
        refusal = error;
      }
    }
    return { entitlement, refusal };
  }

  async function getOffers(): Promise<Offer[]> {
    const productIds = TERMS.map(getProductId);
    const storeOffers = await storeModule.listOffers(productIds).catch(throwStoreError);
    const offers = TERMS.flatMap((term) => findOffer(storeOffers, term) ?? []);
    if (offers.length === 0) throw new StoreError(`The store sells none of ${productIds.join()}.`);
    return offers;
  }

  async function openPaymentSheet(term: Term, replacedReceipt?: string): Promise<PurchaseResponse> {
    const accountId = useSession.getState().account?.userId;
    if (!accountId) throw new Error('A purchase requires a signed-in account.');
    const productId = getProductId(term);
    const storeOffers = await storeModule.listOffers([productId]).catch(throwStoreError);
    const offer = selectStoreOffer(storeOffers, term, { isTrialAllowed: !replacedReceipt });
    if (!offer) throw new StoreError(`The store does not sell ${productId}.`);
    return storeModule
      .requestPurchase({ productId, accountId, offerToken: offer.offerToken, replacedReceipt })
      .catch(throwStoreError);
  }

  async function purchase(term: Term): Promise<PurchaseResult> {
    const existing = await storeModule.listCurrentTransactions().catch(throwStoreError);
    if (existing.some(({ isPaid }) => !isPaid)) return { status: 'pending' };
    const [current] = existing;
    if (current) {
      // This rejects before any payment if another Ritma account owns the subscription.
      const entitlement = await verifyTransaction(current);
      const isAlreadyOwned = current.productId === getProductId(term) && isEntitled(entitlement);
      if (isAlreadyOwned) return { status: 'verified', entitlement };
    }

    const { isCancelled, transactions } = await openPaymentSheet(term, current?.receipt);
    const [transaction] = selectPaid(transactions);
    if (!transaction) return { status: isCancelled ? 'cancelled' : 'pending' };
    try {
      return { status: 'verified', entitlement: await verifyTransaction(transaction) };
    } catch (error) {
      if (isReceiptRefusal(error)) throw error;
      return { status: 'unverified' };
    }
  }

  async function restore(): Promise<Entitlement> {
    await storeModule.syncTransactions?.().catch(throwStoreError);
    const transactions = await storeModule.listCurrentTransactions().catch(throwStoreError);
    const { entitlement, refusal } = await verifyTransactions(transactions);
    if (!entitlement && refusal) throw refusal;
    return entitlement ?? fetchEntitlement();
  }

  async function recoverPurchases(): Promise<Entitlement | null> {
    const transactions = await storeModule.listUnfinishedTransactions().catch(throwStoreError);
    return (await verifyTransactions(transactions)).entitlement;
  }

  return {
    store,
    getOffers,
    purchase,
    restore,
    getEntitlement: fetchEntitlement,
    recoverPurchases,
    subscribeToPurchases: (listener) => {
      const subscription = storeModule.addListener('onTransactionUpdate', listener);
      return () => subscription.remove();
    },
  };
}
