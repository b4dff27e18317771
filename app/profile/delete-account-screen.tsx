import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ManageSubscriptionRow } from '@/components/billing/manage-subscription-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconList } from '@/components/ui/icon-list';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/use-account';
import { useMembership } from '@/hooks/use-membership';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/api/errors';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { deleteAccountEverywhere } from '@/lib/profile/account-deletion';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const services = useServices();
  const { entitlement, storeName } = useMembership();
  const deletion = useMutation({
    mutationFn: () => deleteAccountEverywhere(account, services),
    onSuccess: (result) => showToast(t(`profile.deletion.${result}`), 'info'),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      cancelLabel: t('profile.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('profile.deletion.title')} left={<BackButton />} />}
      footer={
        <>
          {deletion.error && <Banner tone="error" message={getErrorMessage(deletion.error)} />}
          <Button
            label={t('profile.deletion.title')}
            variant="destructive"
            isLoading={deletion.isPending}
            onPress={() => void confirmDeletion()}
          />
        </>
      }
    >
      <ScreenScroll>
        <Text role="heading" variant="headline">
          {t('profile.deletion.headline')}
        </Text>
        {entitlement.willRenew && (
          <>
            <Banner
              tone="warning"
              title={t('profile.deletion.billingTitle')}
              message={t('profile.deletion.billingMessage', { store: storeName })}
            />
            <Card>
              <ManageSubscriptionRow />
            </Card>
          </>
        )}
        <Text>{t('profile.deletion.introduction')}</Text>
        <Card isPadded isPanel>
          <IconList
            color="statusErrorText"
            items={[
              { icon: 'person-outline', text: t('profile.deletion.items.profile') },
              { icon: 'stats-chart-outline', text: t('profile.deletion.items.history') },
              { icon: 'heart-outline', text: t('profile.deletion.items.lists') },
              { icon: 'download-outline', text: t('profile.deletion.items.downloads') },
            ]}
          />
        </Card>
        <Text>{t('profile.deletion.signOutNote')}</Text>
      </ScreenScroll>
    </Screen>
  );
}
