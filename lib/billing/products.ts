import type { Entitlement, Term } from '@/lib/api/generated';

const APP_IDENTIFIER = 'app.ritma';

export const TERMS: Term[] = ['monthly', 'quarterly', 'semiannual'];

export function getProductId(term: Term): string {
  return `${APP_IDENTIFIER}.${term}`;
}

/** Returns the page of the subscription's store, which may not be this device's store. */
export function getManagementUrl({ store, term }: Entitlement): string {
  if (store !== 'google') return 'https://apps.apple.com/account/subscriptions';
  const query = term ? `?sku=${getProductId(term)}&package=${APP_IDENTIFIER}` : '';
  return `https://play.google.com/store/account/subscriptions${query}`;
}
