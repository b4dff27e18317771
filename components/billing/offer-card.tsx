import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { formatPrice, getMonthlyPrice } from '@/lib/billing/prices';
import { TERMS } from '@/lib/billing/products';
import type { Offer } from '@/lib/services/billing';

const CARD_MIN_HEIGHT = 70;

type Props = {
  offer: Offer;
  savingPercent: number;
  /** True if any of the listed offers has a trial. */
  isTrialAvailable: boolean;
  isCurrent: boolean;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
};

export function OfferCard({
  offer,
  savingPercent,
  isTrialAvailable,
  isCurrent,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const { isNarrow } = useLayout();
  const { term, trial, formattedPrice, currencyCode } = offer;
  const monthlyPrice = formatPrice(getMonthlyPrice(offer), currencyCode);
  const details = [
    trial && t(`billing.freeTrial.${trial.unit}`, { count: trial.count }),
    term === 'monthly' ? null : t('billing.monthlyPrice', { price: monthlyPrice }),
  ].filter(Boolean);
  return (
    <OptionCard {...props} style={styles.card}>
      <SelectionIndicator shape="radio" isSelected={props.isSelected} />
      <Column flex gap="gapLine">
        <Row gap="gapInline" align="flex-start">
          <Row flex wrap style={styles.title}>
            <Text variant="label">{t(`billing.terms.${term}`)}</Text>
            {isCurrent && <Tag tone="success" label={t('billing.current')} />}
            {!isCurrent && savingPercent > 0 && (
              <Tag
                tone={props.isSelected ? 'primary' : 'neutral'}
                label={t('billing.saving', { percent: savingPercent })}
              />
            )}
          </Row>
          <Text variant="header">{formattedPrice}</Text>
        </Row>
        <Row gap="gapInline" align="flex-start">
          <Text variant="bodySmall" color="textSubtle" style={styles.details}>
            {details.join(isNarrow ? '\n' : ' · ') ||
              t(isTrialAvailable ? 'billing.noTrial' : 'billing.mostFlexible')}
          </Text>
          <Text variant="bodySmall" color="textSubtle" style={styles.period}>
            {t(`billing.periods.${term}`)}
          </Text>
        </Row>
      </Column>
    </OptionCard>
  );
}

export function OfferCardsSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeletons}>
      {TERMS.map((term) => (
        <Skeleton key={term} style={styles.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_MIN_HEIGHT, padding: spacing.gapStack, borderRadius: radii.card },
  title: { columnGap: spacing.gapInline },
  details: { flex: 1 },
  period: { maxWidth: '45%', textAlign: 'right' },
  skeletons: { gap: spacing.gapInline },
});
