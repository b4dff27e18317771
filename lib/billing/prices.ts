import { getLocales } from 'expo-localization';

import type { Term } from '@/lib/api/generated';
import type { Offer } from '@/lib/services/billing';

export const MONTHS_BY_TERM: Record<Term, number> = { monthly: 1, quarterly: 3, semiannual: 6 };

/** Formats in the device's locale, not the app's language, to match the store's own prices. */
export function formatPrice(price: number, currencyCode: string): string {
  const [{ languageTag }] = getLocales();
  return price.toLocaleString(languageTag, { style: 'currency', currency: currencyCode });
}

export function getMonthlyPrice({ price, term }: Offer): number {
  return price / MONTHS_BY_TERM[term];
}

/** Returns the saving over paying monthly. It is rounded down, so it is never overstated. */
export function getSavingPercent(offer: Offer, offers: Offer[]): number {
  const monthlyOffer = offers.find(({ term }) => term === 'monthly');
  if (!monthlyOffer) return 0;
  const basisPoints = Math.round(10_000 * (1 - getMonthlyPrice(offer) / monthlyOffer.price));
  return Math.max(0, Math.floor(basisPoints / 100));
}
