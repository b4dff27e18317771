import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use-is-online';

export function StoreOutageCard(): ReactNode {
  const { t } = useTranslation();
  const cause = useIsOnline() ? 'outage' : 'offline';
  return (
    <Card accessible role="alert" isPadded isPanel>
      <Column align="center" gap="gapInline">
        <IconTile name={cause === 'outage' ? 'storefront-outline' : 'cloud-offline-outline'} />
        <Text variant="header" isCentered>
          {t(`billing.${cause}.title`)}
        </Text>
        <Text isCentered>{t(`billing.${cause}.message`)}</Text>
      </Column>
    </Card>
  );
}
