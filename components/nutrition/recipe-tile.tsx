import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RecipeMetadata } from '@/components/nutrition/recipe-metadata';
import { RecipeThumbnail } from '@/components/nutrition/recipe-thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { ListedRecipe } from '@/lib/nutrition/recipes';

type Props = {
  recipe: ListedRecipe;
  /** Replace the metadata line under the title. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function RecipeTile({ recipe, children, style }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })} style={style}>
      <RecipeThumbnail recipe={recipe} style={styles.artwork} />
      <Text variant="labelMedium" numberOfLines={2}>
        {recipe.title}
      </Text>
      {children ?? ('kcal' in recipe && <RecipeMetadata recipe={recipe} />)}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  artwork: { marginBottom: spacing.gapInline, borderRadius: radii.button },
});
