import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { setEntitlementStatus } from '@/dev/dev-api';
import type { Term } from '@/lib/api/generated';
import { useSession } from '@/lib/auth/session';
import { formatPrice, MONTHS_BY_TERM } from '@/lib/billing/prices';
import { getProductId, TERMS } from '@/lib/billing/products';
import { createStoreBilling } from '@/lib/services/store-billing';
import type {
  PricingPhase,
  StoreBillingModule,
  StoreOffer,
  StoreTransaction,
} from '@/modules/store-billing/types';

const SLOW_RESPONSE_DELAY_MS = 8000;

const PRICES: Record<Term, number> = { monthly: 14.99, quarterly: 34.99, semiannual: 59.99 };
const CURRENCY_BY_REGION: Record<string, string> = { GB: 'GBP', US: 'USD' };

export type StoreFault = 'none' | 'cancel' | 'pending' | 'outage' | 'slow';

type FakeStoreState = {
  fault: StoreFault;
  hasRestorablePurchase: boolean;
  unfinishedTransaction: StoreTransaction | null;
};

export const useFakeStore = create<FakeStoreState>(() => ({
  fault: 'none',
  hasRestorablePurchase: false,
  unfinishedTransaction: null,
}));

const updateListeners = new Set<() => void>();

export function approvePendingPurchase(): void {
  useFakeStore.setState(({ unfinishedTransaction }) => ({
    unfinishedTransaction: unfinishedTransaction && { ...unfinishedTransaction, isPaid: true },
  }));
  updateListeners.forEach((listener) => listener());
}

async function simulateConnection(): Promise<void> {
  const { fault } = useFakeStore.getState();
  if (fault === 'outage') throw new Error('The fake store is set to an outage.');
  if (fault === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
}

function createPhase(price: number, period: string): PricingPhase {
  const currencyCode = CURRENCY_BY_REGION[getLocales()[0].regionCode ?? ''] ?? 'EUR';
  return { price, period, currencyCode, formattedPrice: formatPrice(price, currencyCode) };
}

/** Each offer's token is the receipt that buying it produces. Only a new customer gets a trial. */
function listTermOffers(term: Term): StoreOffer[] {
  const productId = getProductId(term);
  const basePhase = createPhase(PRICES[term], `P${MONTHS_BY_TERM[term]}M`);
  const baseOffer = { productId, offerToken: `fake:active:${term}`, phases: [basePhase] };
  const snapshot = useSession.getState().account?.memberStore.getState().snapshot;
  if (term === 'monthly' || snapshot?.entitlement.status !== 'none') return [baseOffer];
  const phases = [createPhase(0, 'P1W'), basePhase];
  return [baseOffer, { productId, offerToken: `fake:trial:${term}`, phases }];
}

const fakeStore: StoreBillingModule = {
  store: 'apple',
  listOffers: async (productIds) => {
    await simulateConnection();
    return TERMS.flatMap(listTermOffers).filter(({ productId }) => productIds.includes(productId));
  },
  requestPurchase: async ({ productId, offerToken: receipt = '' }) => {
    const { fault } = useFakeStore.getState();
    if (fault === 'cancel') return { isCancelled: true, transactions: [] };
    const transaction = { id: randomUUID(), productId, receipt, isPaid: fault !== 'pending' };
    useFakeStore.setState({ unfinishedTransaction: transaction });
    return { isCancelled: false, transactions: [transaction] };
  },
  listCurrentTransactions: async () => {
    if (!useFakeStore.getState().hasRestorablePurchase) return [];
    const productId = getProductId('quarterly');
    return [{ id: 'restorable', productId, receipt: 'fake:active:quarterly', isPaid: true }];
  },
  listUnfinishedTransactions: async () => {
    const { unfinishedTransaction } = useFakeStore.getState();
    return unfinishedTransaction ? [unfinishedTransaction] : [];
  },
  finishTransaction: async (transactionId) => {
    const isUnfinished = useFakeStore.getState().unfinishedTransaction?.id === transactionId;
    if (isUnfinished) useFakeStore.setState({ unfinishedTransaction: null });
  },
  syncTransactions: simulateConnection,
  addListener: (_event, listener) => {
    updateListeners.add(listener);
    return { remove: () => updateListeners.delete(listener) };
  },
};

/** The production billing rules over a simulated store, whose receipts the dev server accepts. */
export const fakeBilling = { ...createStoreBilling(fakeStore), setEntitlementStatus };
