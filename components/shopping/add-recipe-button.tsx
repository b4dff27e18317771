import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useShoppingEditor } from '@/hooks/use-shopping-list';
import type { Recipe } from '@/lib/api/generated';
import { showToast } from '@/lib/feedback/toast';
import { buildRecipeItems } from '@/lib/shopping/items';

type Props = { recipe: Recipe; servings: number };

/** Adds the recipe's ingredients, or opens the list if they are all on it and still to buy. */
export function AddRecipeButton({ recipe, servings }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { addItems } = useShoppingEditor();
  const items = useMemberData((data) => data.shoppingItems);
  const contents = buildRecipeItems(recipe, servings);
  const isOnList = contents.every(({ id, qty }) =>
    items.some((item) => item.id === id && item.qty === qty && !item.checked),
  );

  function addRecipe(): void {
    if (addItems(contents)) showToast(t('shopping.recipeAdded'));
  }

  return isOnList ? (
    <Button
      label={t('shopping.viewList')}
      icon="checkmark"
      variant="tonal"
      onPress={() => navigation.navigate('ShoppingList')}
    />
  ) : (
    <Button label={t('shopping.addRecipe')} icon="basket-outline" onPress={addRecipe} />
  );
}
