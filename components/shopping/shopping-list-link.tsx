import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShoppingRows } from '@/hooks/use-shopping-list';

export function ShoppingListButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="basket-outline"
      label={t('shopping.title')}
      onPress={() => navigation.navigate('ShoppingList')}
    />
  );
}

export function ShoppingListCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { rows, checkedRows } = useShoppingRows();
  const counts = { checked: checkedRows.length, total: rows.length };
  return (
    <Card>
      <ListRow
        title={t('shopping.title')}
        subtitle={rows.length > 0 ? t('shopping.progress', counts) : t('shopping.emptyTitle')}
        leading={<IconTile name="basket-outline" />}
        onPress={() => navigation.navigate('ShoppingList')}
      />
    </Card>
  );
}
