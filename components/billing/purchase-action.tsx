import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { Checkout } from '@/hooks/use-checkout';
import type { Term } from '@/lib/api/generated';
import type { Offer } from '@/lib/services/billing';

type Props = { offer: Offer; currentTerm: Term | null; checkout: Checkout };

/** The purchase button, under the price and renewal terms that the stores require beside it. */
export function PurchaseAction({ offer, currentTerm, checkout }: Props): ReactNode {
  const { t } = useTranslation();
  const { term, trial, formattedPrice } = offer;
  const newPurchaseKind = trial ? 'trial' : 'paid';
  const termChangeKind = term === currentTerm ? 'current' : 'change';
  const kind = currentTerm ? termChangeKind : newPurchaseKind;
  const values = {
    price: formattedPrice,
    period: t(`billing.periods.${term}`),
    trial: trial && t(`billing.freeTrial.${trial.unit}`, { count: trial.count }),
  };
  // A pending purchase leaves the button enabled, because the App Store reports no declined request.
  const isAlreadyPaid = kind === 'current' || checkout.notice === 'unverified';
  return (
    <>
      <Text
        variant="bodySmall"
        color="textSubtle"
        isCentered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {`${t(`billing.conditions.${kind}`, values)}\n${t('billing.renewal')}`}
      </Text>
      <Button
        label={t(`billing.actions.${kind}`, values)}
        isLoading={checkout.activeAction === 'purchase'}
        disabled={isAlreadyPaid || checkout.activeAction === 'restore'}
        onPress={() => checkout.purchaseTerm(term)}
      />
    </>
  );
}
