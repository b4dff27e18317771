import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconList } from '@/components/ui/icon-list';

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconList
      color="brandText"
      items={[
        { icon: 'play-circle-outline', text: t('billing.benefits.classes') },
        { icon: 'restaurant-outline', text: t('billing.benefits.menus') },
        { icon: 'tv-outline', text: t('billing.benefits.devices') },
      ]}
    />
  );
}
