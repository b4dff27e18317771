import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { useShoppingRows } from '@/hooks/use-shopping-list';

export function ShoppingProgress(): ReactNode {
  const { t } = useTranslation();
  const { columnInset } = useLayout();
  const { rows, checkedRows } = useShoppingRows();
  const checked = checkedRows.length;
  const total = rows.length;
  const padding = { paddingHorizontal: columnInset, paddingVertical: spacing.gapInline };
  return (
    <Column accessible gap="gapInline" style={padding}>
      <Row wrap justify="space-between">
        <Text variant="labelMedium">{t('shopping.progress', { checked, total })}</Text>
        {checked === total ? (
          <Text variant="bodySmallStrong" color="statusSuccessText">
            {t('shopping.complete')}
          </Text>
        ) : (
          <Text variant="bodySmall" color="textSubtle">
            {t('shopping.remaining', { count: total - checked })}
          </Text>
        )}
      </Row>
      <ProgressBar fractions={[checked / total]} />
    </Column>
  );
}
