import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useFreeBytes } from '@/hooks/use-downloads';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useFormatter } from '@/hooks/use-formatter';
import { formatBytes } from '@/lib/downloads/sizes';

const MIN_VISIBLE_FRACTION = 0.03;

export function StorageSummary({ usedBytes }: { usedBytes: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isEntitled = useIsEntitled();
  const freeBytes = useFreeBytes(usedBytes);
  const usedFraction =
    usedBytes > 0 ? Math.max(usedBytes / (usedBytes + freeBytes), MIN_VISIBLE_FRACTION) : 0;
  return (
    <Card isPanel isPadded accessible>
      <Row wrap align="baseline" justify="space-between" gap="gapTight">
        <Text variant="title">
          {formatBytes(usedBytes, formatNumber)}
          <Text variant="labelMedium" color="textSubtle">{` ${t('downloads.ofClasses')}`}</Text>
        </Text>
        <Text variant="bodySmall" color="textSubtle">
          {t('downloads.freeSpace', { size: formatBytes(freeBytes, formatNumber) })}
        </Text>
      </Row>
      <ProgressBar fractions={[usedFraction]} height={8} />
      {isEntitled && (
        <Text variant="bodySmall" color="textSubtle">
          {t('downloads.offlineRule')}
        </Text>
      )}
    </Card>
  );
}
