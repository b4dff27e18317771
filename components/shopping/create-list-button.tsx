import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ServingsStepper } from '@/components/nutrition/servings-stepper';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMemberData, useQueueOperation } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useWeekFormatter } from '@/hooks/use-menus';
import { useShoppingEditor, useShoppingWeekStart } from '@/hooks/use-shopping-list';
import type { MealPlan } from '@/lib/api/generated';
import { buildMenuItems } from '@/lib/shopping/items';

function HouseholdSheet({ plan, onClose }: { plan: MealPlan; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatWeek = useWeekFormatter();
  const queueOperation = useQueueOperation();
  const { replaceMenu } = useShoppingEditor();
  const listedWeekStart = useShoppingWeekStart();
  const savedHouseholdSize = useMemberData((data) => data.profile.householdSize);
  const [householdSize, setHouseholdSize] = useState(savedHouseholdSize);

  function createList(): void {
    if (householdSize !== savedHouseholdSize) {
      queueOperation({ type: 'updateProfile', changes: { householdSize } });
    }
    onClose();
    if (replaceMenu(buildMenuItems(plan, householdSize))) navigation.navigate('ShoppingList');
  }

  const noticeKey = listedWeekStart === plan.weekStart ? 'updatesWeek' : 'replacesWeek';
  return (
    <Sheet
      title={t('shopping.title')}
      onClose={onClose}
      footer={<Button label={t('shopping.createConfirm')} onPress={createList} />}
    >
      <Column gap="gapTight">
        <Text variant="sectionTitle">{t('shopping.householdQuestion')}</Text>
        <Text>{t('shopping.householdHint', { week: formatWeek(plan.weekStart) })}</Text>
      </Column>
      <Card isPadded>
        <ServingsStepper
          label={t('shopping.people')}
          hint={t('shopping.peopleHint')}
          decreaseLabel={t('shopping.fewerPeople')}
          increaseLabel={t('shopping.morePeople')}
          value={householdSize}
          onChange={setHouseholdSize}
        />
      </Card>
      {listedWeekStart !== null && (
        <Banner
          tone="info"
          message={t(`shopping.${noticeKey}`, { week: formatWeek(listedWeekStart) })}
        />
      )}
    </Sheet>
  );
}

export function CreateListButton({ plan }: { plan: MealPlan }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('shopping.create')}
        icon="basket-outline"
        disabled={plan.recipes.every(({ ingredients }) => ingredients.length === 0)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HouseholdSheet plan={plan} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
