import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealPlanView } from '@/components/nutrition/meal-plan-view';
import { CreateListButton } from '@/components/shopping/create-list-button';
import { ShoppingListButton } from '@/components/shopping/shopping-list-link';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useMealPlan } from '@/hooks/use-menus';
import { useSelectedDate } from '@/hooks/use-selected-date';

export function MealPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const [selectedDate, selectDate] = useSelectedDate();
  const { plan } = useMealPlan(selectedDate);
  const title = t('nutrition.sections.mealPlans');
  return (
    <Screen
      header={<ScreenHeader title={title} left={<BackButton />} right={<ShoppingListButton />} />}
      footer={plan && <CreateListButton plan={plan} />}
    >
      <MealPlanView selectedDate={selectedDate} onSelect={selectDate} />
    </Screen>
  );
}
