import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AddItemForm } from '@/components/shopping/add-item-form';
import { AisleList, type AisleListRef } from '@/components/shopping/aisle-list';
import { ListOptionsSheet } from '@/components/shopping/list-options-sheet';
import { ShoppingProgress } from '@/components/shopping/shopping-progress';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useMemberData } from '@/hooks/use-account';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useWeekFormatter } from '@/hooks/use-menus';
import { useShoppingWeekStart } from '@/hooks/use-shopping-list';

export function ShoppingListScreen(): ReactNode {
  const { t } = useTranslation();
  const formatWeek = useWeekFormatter();
  const hasRows = useMemberData((data) => data.shoppingItems.length > 0);
  const weekStart = useShoppingWeekStart();
  const listRef = useRef<AisleListRef>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  useBackHandler(isEditing, () => setIsEditing(false));

  function openOptions(): void {
    Keyboard.dismiss();
    setAreOptionsOpen(true);
  }

  function scrollToTop(): void {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0 });
  }

  const headerAction = isEditing ? (
    <IconButton
      icon="checkmark"
      color="brandText"
      label={t('common.done')}
      onPress={() => setIsEditing(false)}
    />
  ) : (
    hasRows && (
      <IconButton icon="ellipsis-horizontal" label={t('shopping.options')} onPress={openOptions} />
    )
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('shopping.title')}
          subtitle={weekStart ? formatWeek(weekStart) : undefined}
          left={<BackButton />}
          right={headerAction}
        />
      }
      footer={<AddItemForm onAdded={scrollToTop} />}
    >
      {hasRows && <ShoppingProgress />}
      <AisleList ref={listRef} isEditing={isEditing} />
      {areOptionsOpen && (
        <ListOptionsSheet
          onEdit={() => setIsEditing(true)}
          onClose={() => setAreOptionsOpen(false)}
        />
      )}
    </Screen>
  );
}
