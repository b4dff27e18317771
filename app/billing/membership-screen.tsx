import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BenefitList } from '@/components/billing/benefit-list';
import { CheckoutNotice } from '@/components/billing/checkout-notice';
import { ManageSubscriptionRow } from '@/components/billing/manage-subscription-row';
import { MembershipCard } from '@/components/billing/membership-card';
import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCheckout } from '@/hooks/use-checkout';
import { useMembership } from '@/hooks/use-membership';
import { useServices } from '@/hooks/use-services';
import { isEntitled } from '@/lib/billing/access';

export function MembershipScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { billing } = useServices();
  const { entitlement, state, explanation } = useMembership();
  const checkout = useCheckout();
  const isMember = isEntitled(entitlement);
  const isRestoring = checkout.activeAction === 'restore';
  const openPaywall = (): void => navigation.navigate('Paywall');

  return (
    <Screen
      header={<ScreenHeader title={t('billing.membership')} left={<BackButton />} />}
      footer={!isMember && <Button label={t('billing.seeOptions')} onPress={openPaywall} />}
    >
      <ScreenScroll gap="insetCard" refreshControl={<SyncRefreshControl />}>
        <SyncBanner />
        <MembershipCard />
        {state === 'grace' ? (
          <Banner tone="warning" message={explanation} />
        ) : (
          <Text>{explanation}</Text>
        )}
        <CheckoutNotice checkout={checkout} />
        <RowGroup>
          {entitlement.store && <ManageSubscriptionRow />}
          {isMember && entitlement.store === billing.store && (
            <ListRow
              leading={<Icon name="swap-horizontal-outline" />}
              title={t('billing.changeTerm')}
              onPress={openPaywall}
            />
          )}
          <ListRow
            leading={<Icon name="refresh-outline" />}
            title={t(isRestoring ? 'billing.restoring' : 'billing.restore')}
            trailing={isRestoring && <Spinner />}
            onPress={isRestoring ? undefined : checkout.restorePurchases}
          />
        </RowGroup>
        <Card isPadded isPanel>
          <Text role="heading" variant="header">
            {t('billing.included')}
          </Text>
          <BenefitList />
        </Card>
      </ScreenScroll>
    </Screen>
  );
}
