import type { Entitlement, Store, Term } from '@/lib/api/generated';

export type TrialLength = { unit: 'day' | 'month'; count: number };

export type Offer = {
  term: Term;
  /** The price of a whole term, in the currency's major unit. */
  price: number;
  currencyCode: string;
  formattedPrice: string;
  trial: TrialLength | null;
};

export type PurchaseResult =
  | { status: 'verified'; entitlement: Entitlement }
  /** `pending` awaits approval or payment. `unverified` is paid, and awaits the server. */
  | { status: 'cancelled' | 'pending' | 'unverified' };

/** A failure of the device's app store, as opposed to one of the API. */
export class StoreError extends Error {
  name = 'StoreError';
}

export type Billing = {
  /** The store that sells on this device. */
  store: Store;
  /** Returns at least one offer, shortest term first. */
  getOffers: () => Promise<Offer[]>;
  purchase: (term: Term) => Promise<PurchaseResult>;
  /** Sends the store account's subscriptions to the server, and returns the entitlement. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
  /** Sends paid purchases that the server has not accepted yet. Null means that there are none. */
  recoverPurchases: () => Promise<Entitlement | null>;
  /** Calls `listener` when a purchase changes outside `purchase`. The result unsubscribes. */
  subscribeToPurchases: (listener: () => void) => () => void;
};
