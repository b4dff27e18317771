import { getMembershipState } from '@/lib/billing/membership';
import { getSavingPercent } from '@/lib/billing/prices';
import { findOffer, parseTrialLength } from '@/lib/billing/store-offers';

const paidPhase = { price: 34.99, currencyCode: 'GBP', formattedPrice: '£34.99', period: 'P3M' };
const baseOffer = { productId: 'app.ritma.quarterly', phases: [paidPhase] };

function buildIntroductoryOffer(price) {
  return { ...baseOffer, phases: [{ ...paidPhase, price, period: 'P1W' }, paidPhase] };
}

it.each([
  ['P3D', { unit: 'day', count: 3 }],
  ['P2W', { unit: 'day', count: 14 }],
  ['P4W2D', { unit: 'day', count: 30 }],
  ['P1M', { unit: 'month', count: 1 }],
  ['P1Y', { unit: 'month', count: 12 }],
])('parses the trial length %s', (isoDuration, expected) => {
  expect(parseTrialLength(isoDuration)).toEqual(expected);
});

describe('findOffer', () => {
  it('combines a free trial with the price that follows it', () => {
    expect(findOffer([baseOffer, buildIntroductoryOffer(0)], 'quarterly')).toMatchObject({
      price: 34.99,
      trial: { unit: 'day', count: 7 },
    });
  });

  it('does not present a paid introductory price as a trial', () => {
    expect(findOffer([buildIntroductoryOffer(0.99), baseOffer], 'quarterly')).toMatchObject({
      price: 34.99,
      trial: null,
    });
  });

  it('returns undefined for a term that the store does not sell', () => {
    expect(findOffer([baseOffer], 'monthly')).toBeUndefined();
  });
});

describe('getSavingPercent', () => {
  it.each([
    [24, 20],
    [24.01, 19],
    [35, 0],
  ])('rates a quarter at %d against a month at 10 as %d%%', (price, expected) => {
    const offers = [{ term: 'monthly', price: 10 }];
    expect(getSavingPercent({ term: 'quarterly', price }, offers)).toBe(expected);
  });

  it('claims no saving without a monthly price', () => {
    expect(getSavingPercent({ term: 'quarterly', price: 24 }, [])).toBe(0);
  });
});

it.each([
  ['trial', true, 'trial'],
  ['trial', false, 'trialEnding'],
  ['active', false, 'ending'],
  ['expired', false, 'expired'],
])('describes status %s with willRenew %s as %s', (status, willRenew, expected) => {
  expect(getMembershipState({ status, willRenew })).toBe(expected);
});
