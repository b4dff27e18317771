import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-services';
import type { Offer } from '@/lib/services/billing';

/** Loads the store's offers. A change of term has no trial. */
export function useOffers({ isMember }: { isMember: boolean }): UseQueryResult<Offer[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offers'],
    queryFn: billing.getOffers,
    select: (offers) => (isMember ? offers.map((offer) => ({ ...offer, trial: null })) : offers),
    // A purchase changes the eligibility for a trial, so offers are not kept between visits.
    gcTime: 0,
  });
}
