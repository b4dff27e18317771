import { daysInWeek, monthsInYear } from 'date-fns/constants';

import type { Term } from '@/lib/api/generated';
import { getProductId } from '@/lib/billing/products';
import type { Offer, TrialLength } from '@/lib/services/billing';
import type { StoreOffer } from '@/modules/store-billing/types';

export function parseTrialLength(isoDuration: string): TrialLength {
  const readCount = (designator: string): number =>
    Number(new RegExp(`(\\d+)${designator}`).exec(isoDuration)?.[1] ?? 0);
  const monthCount = readCount('Y') * monthsInYear + readCount('M');
  return monthCount > 0
    ? { unit: 'month', count: monthCount }
    : { unit: 'day', count: readCount('W') * daysInWeek + readCount('D') };
}

/**
 * Returns the free trial of `term` if there is one and it is allowed, and otherwise its base price.
 * Paid introductory offers are never selected, because the Paywall cannot describe them.
 */
export function selectStoreOffer(
  storeOffers: StoreOffer[],
  term: Term,
  { isTrialAllowed }: { isTrialAllowed: boolean },
): StoreOffer | undefined {
  const candidates = storeOffers.filter(({ productId }) => productId === getProductId(term));
  const trialOffer = candidates.find(({ phases }) => phases.length === 2 && phases[0]?.price === 0);
  const baseOffer = candidates.find(({ phases }) => phases.length === 1);
  return isTrialAllowed && trialOffer ? trialOffer : baseOffer;
}

export function findOffer(storeOffers: StoreOffer[], term: Term): Offer | undefined {
  const phases = selectStoreOffer(storeOffers, term, { isTrialAllowed: true })?.phases ?? [];
  const paidPhase = phases.find(({ price }) => price > 0);
  const trialPhase = phases.find(({ price }) => price === 0);
  if (!paidPhase) return undefined;
  const { price, currencyCode, formattedPrice } = paidPhase;
  const trial = trialPhase ? parseTrialLength(trialPhase.period) : null;
  return { term, price, currencyCode, formattedPrice, trial };
}
