import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecipeFacts } from '@/components/nutrition/recipe-facts';
import { RecipeMethod } from '@/components/nutrition/recipe-method';
import { ServingsStepper } from '@/components/nutrition/servings-stepper';
import { AddRecipeButton } from '@/components/shopping/add-recipe-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CoverScreen } from '@/components/ui/cover-screen';
import { DetailTitle } from '@/components/ui/detail-title';
import { IconTile } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PendingDetail } from '@/components/ui/pending-detail';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRecipe } from '@/hooks/use-recipes';
import type { Recipe, RecipePreview } from '@/lib/api/generated';
import type { ScreenProps } from '@/lib/navigation/routes';

function FullRecipe({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [servings, setServings] = useState(recipe.servings);
  return (
    <CoverScreen
      title={recipe.title}
      // Only thumbnails are prefetched with the menu.
      cover={isOnline ? recipe.coverUrl : recipe.thumbnailUrl}
      footer={<AddRecipeButton recipe={recipe} servings={servings} />}
    >
      <DetailTitle title={recipe.title} />
      <RecipeFacts recipe={recipe} />
      <ServingsStepper
        label={t('nutrition.recipe.servings')}
        hint={t('nutrition.recipe.perServing')}
        decreaseLabel={t('nutrition.recipe.fewerServings')}
        increaseLabel={t('nutrition.recipe.moreServings')}
        value={servings}
        onChange={setServings}
      />
      <RecipeMethod recipe={recipe} servings={servings} />
      <Text variant="bodySmall" color="textSubtle">
        {t('nutrition.recipe.allergyNote')}
      </Text>
    </CoverScreen>
  );
}

function LockedRecipe({ recipe }: { recipe: RecipePreview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CoverScreen
      title={recipe.title}
      cover={recipe.coverUrl}
      footer={<Button label={t('nutrition.join')} onPress={() => navigation.navigate('Paywall')} />}
    >
      <DetailTitle title={recipe.title} />
      <Card isPanel>
        <ListRow
          title={t('nutrition.recipe.lockedTitle')}
          subtitle={t('nutrition.recipe.lockedMessage')}
          leading={<IconTile name="lock-closed-outline" />}
        />
      </Card>
    </CoverScreen>
  );
}

export function RecipeScreen({ route }: ScreenProps<'Recipe'>): ReactNode {
  const { t } = useTranslation();
  const { recipe, error, refetch } = useRecipe(route.params.recipeId);
  if (!recipe) {
    return (
      <PendingDetail
        title={t('nutrition.recipe.title')}
        errorTitle={t('nutrition.recipe.loadError')}
        error={error}
        onRetry={refetch}
      />
    );
  }
  return 'steps' in recipe ? (
    <FullRecipe key={recipe.id} recipe={recipe} />
  ) : (
    <LockedRecipe recipe={recipe} />
  );
}
