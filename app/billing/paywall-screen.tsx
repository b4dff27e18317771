import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/billing/benefit-list';
import { CheckoutNotice } from '@/components/billing/checkout-notice';
import { OfferCard, OfferCardsSkeleton } from '@/components/billing/offer-card';
import { PurchaseAction } from '@/components/billing/purchase-action';
import { SlowStoreNotice } from '@/components/billing/slow-store-notice';
import { StoreLinks } from '@/components/billing/store-links';
import { StoreOutageCard } from '@/components/billing/store-outage-card';
import { Button } from '@/components/ui/button';
import { CoverScreen } from '@/components/ui/cover-screen';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { paywallArtwork } from '@/constants/artwork';
import { useMemberData } from '@/hooks/use-account';
import { useCheckout } from '@/hooks/use-checkout';
import { useLayout } from '@/hooks/use-layout';
import { useOffers } from '@/hooks/use-offers';
import { usePaywallDismissal } from '@/hooks/use-paywall-dismissal';
import type { Term } from '@/lib/api/generated';
import { isEntitled } from '@/lib/billing/access';
import { getSavingPercent } from '@/lib/billing/prices';
import type { ScreenProps } from '@/lib/navigation/routes';

const DEFAULT_TERM = 'quarterly';
// The cover shrinks on shorter screens, so that the offers show without scrolling where they can.
const HEIGHT_BELOW_COVER = 570;
const MIN_COVER_HEIGHT = 170;

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { height, isNarrow } = useLayout();
  const checkout = useCheckout(usePaywallDismissal());
  const entitlement = useMemberData((data) => data.entitlement);
  // A new member keeps seeing the visitor's content while the screen closes.
  const [wasMemberOnOpen] = useState(isEntitled(entitlement));
  const currentTerm = wasMemberOnOpen && isEntitled(entitlement) ? entitlement.term : null;
  const { data: offers, isFetching, refetch } = useOffers({ isMember: currentTerm !== null });
  const [selectedTerm, setSelectedTerm] = useState<Term>(currentTerm ?? DEFAULT_TERM);

  const selectedOffer = offers?.find(({ term }) => term === selectedTerm) ?? offers?.[0];
  const visitorHeadline = route.params?.isPlanReady ? 'planReady' : 'join';
  const headline = t(`billing.headlines.${currentTerm ? 'change' : visitorHeadline}`);

  const footer = (
    <>
      <CheckoutNotice checkout={checkout} />
      {!offers && isFetching && !checkout.activeAction && <SlowStoreNotice />}
      {selectedOffer ? (
        <PurchaseAction offer={selectedOffer} currentTerm={currentTerm} checkout={checkout} />
      ) : (
        <Button
          label={t(isFetching ? 'billing.loadingPrices' : 'common.tryAgain')}
          icon="refresh"
          isLoading={isFetching}
          onPress={() => void refetch()}
        />
      )}
      {!isNarrow && <StoreLinks checkout={checkout} />}
    </>
  );

  return (
    <CoverScreen
      title={t('billing.membership')}
      cover={paywallArtwork}
      coverHeight={Math.max(MIN_COVER_HEIGHT, height - HEIGHT_BELOW_COVER)}
      dismissal="close"
      footer={footer}
    >
      <Text role="heading" variant={isNarrow ? 'title' : 'headline'}>
        {headline}
      </Text>
      {!isNarrow && <BenefitList />}
      {!offers && (isFetching ? <OfferCardsSkeleton /> : <StoreOutageCard />)}
      {offers && (
        <Column role="radiogroup" aria-label={t('billing.membership')} gap="gapInline">
          {offers.map((offer) => (
            <OfferCard
              key={offer.term}
              offer={offer}
              savingPercent={getSavingPercent(offer, offers)}
              isTrialAvailable={offers.some(({ trial }) => trial !== null)}
              isCurrent={offer.term === currentTerm}
              isSelected={offer === selectedOffer}
              disabled={checkout.activeAction !== null}
              onPress={() => setSelectedTerm(offer.term)}
            />
          ))}
        </Column>
      )}
      {isNarrow && (
        <>
          <BenefitList />
          <StoreLinks checkout={checkout} />
        </>
      )}
    </CoverScreen>
  );
}
