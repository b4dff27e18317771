import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/link-row';
import { useMembership } from '@/hooks/use-membership';
import { getManagementUrl } from '@/lib/billing/products';

export function ManageSubscriptionRow(): ReactNode {
  const { t } = useTranslation();
  const { entitlement, storeName } = useMembership();
  return (
    <LinkRow
      icon="card-outline"
      title={t('billing.manage', { store: storeName })}
      subtitle={t('billing.manageHint')}
      url={getManagementUrl(entitlement)}
    />
  );
}
