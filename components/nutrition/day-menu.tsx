import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecipeMetadata } from '@/components/nutrition/recipe-metadata';
import { RecipeThumbnail } from '@/components/nutrition/recipe-thumbnail';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { aspectRatios, radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import type { MealPlan } from '@/lib/api/generated';
import type { DateKey } from '@/lib/dates/date-key';
import { listMeals, sumNutrient, type MenuMeal } from '@/lib/nutrition/menu';

const THUMBNAIL_HEIGHT = { phone: 68, tablet: 104 };
const SKELETON_MEAL_COUNT = 4;

function MealCard({ meal: { slot, recipe } }: { meal: MenuMeal }): ReactNode {
  const navigation = useAppNavigation();
  const { isNarrow, isWide } = useLayout();
  const size = {
    height: THUMBNAIL_HEIGHT[isWide ? 'tablet' : 'phone'],
    aspectRatio: isNarrow ? 1 : aspectRatios.dish,
  };
  return (
    <Touchable onPress={() => navigation.navigate('Recipe', { recipeId: recipe.id })}>
      <Card style={styles.card}>
        <RecipeThumbnail recipe={recipe} style={[styles.thumbnail, size]} />
        <Column flex gap="gapLine">
          <Text variant="label">{recipe.title}</Text>
          <RecipeMetadata recipe={recipe} slot={slot} hasEnergy />
        </Column>
        {!isNarrow && <Icon name="chevron-forward" size={18} color="textSubtle" />}
      </Card>
    </Touchable>
  );
}

export function DayMenu({ plan, date }: { plan: MealPlan; date: DateKey }): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const today = useToday();
  const meals = listMeals(plan).filter((meal) => meal.date === date);
  if (meals.length === 0) {
    return (
      <StateMessage
        icon="restaurant-outline"
        title={t('nutrition.menu.emptyDayTitle')}
        message={t('nutrition.menu.emptyDayMessage')}
      />
    );
  }
  const totals = { kcal: sumNutrient(meals, 'kcal'), protein: sumNutrient(meals, 'proteinG') };
  return (
    <Column>
      <SectionHeader
        title={date === today ? t('common.today') : formatDateLabel(date, 'weekday')}
        detail={t('nutrition.menu.dayTotals', totals)}
      />
      <Column gap="gapInline">
        {meals.map((meal) => (
          <MealCard key={meal.slot} meal={meal} />
        ))}
      </Column>
    </Column>
  );
}

export function DayMenuSkeleton(): ReactNode {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton style={styles.skeletonHeading} />
      {Array.from({ length: SKELETON_MEAL_COUNT }, (_, index) => (
        <Skeleton key={index} style={styles.skeletonCard} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapInline,
    padding: spacing.gapInline,
  },
  thumbnail: { marginRight: spacing.gapTight, borderRadius: radii.thumbnail },
  skeleton: { gap: spacing.gapInline },
  skeletonHeading: { width: '30%', marginVertical: spacing.gapStack },
  skeletonCard: {
    height: THUMBNAIL_HEIGHT.phone + 2 * spacing.gapInline,
    borderRadius: radii.card,
  },
});
