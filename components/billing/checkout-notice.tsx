import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SlowStoreNotice } from '@/components/billing/slow-store-notice';
import { Banner } from '@/components/ui/banner';
import type { Checkout } from '@/hooks/use-checkout';
import { getErrorMessage } from '@/lib/api/errors';
import { StoreError } from '@/lib/services/billing';

export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactNode {
  const { t } = useTranslation();
  const { activeAction, error, notice } = checkout;
  if (activeAction) return <SlowStoreNotice />;
  if (error) {
    const message = error instanceof StoreError ? t('billing.storeFailed') : getErrorMessage(error);
    return <Banner tone="error" message={message} />;
  }
  if (notice === 'pending' || notice === 'unverified') {
    return <Banner tone="warning" icon="time" message={t(`billing.notices.${notice}`)} />;
  }
  return notice && <Banner tone="info" message={t(`billing.notices.${notice}`)} />;
}
