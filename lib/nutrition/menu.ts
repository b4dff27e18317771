import type { MealPlan, MealSlot, Recipe } from '@/lib/api/generated';
import { getWeekStart, type DateKey } from '@/lib/dates/date-key';

const MONDAY = 1;

/** The hour from which a meal no longer counts as upcoming. */
const SLOT_END_HOURS: Record<MealSlot, number> = {
  breakfast: 11,
  lunch: 15,
  snack: 18,
  dinner: 24,
};

export type MenuMeal = { date: DateKey; slot: MealSlot; recipe: Recipe };

/** Menus run from Monday to Sunday in every locale. */
export function getMenuWeekStart(date: DateKey): DateKey {
  return getWeekStart(date, MONDAY);
}

/** Returns the week's meals in the order in which they are eaten. */
export function listMeals({ days, recipes }: MealPlan): MenuMeal[] {
  return days.flatMap(({ date, meals }) =>
    meals.flatMap(({ slot, recipeId }) => {
      const recipe = recipes.find(({ id }) => id === recipeId);
      return recipe ? { date, slot, recipe } : [];
    }),
  );
}

export function listUpcomingMeals(plan: MealPlan, today: DateKey, hour: number): MenuMeal[] {
  return listMeals(plan).filter(
    ({ date, slot }) => date > today || (date === today && hour < SLOT_END_HOURS[slot]),
  );
}

/** Returns the total for one person. */
export function sumNutrient(meals: MenuMeal[], nutrient: 'kcal' | 'proteinG'): number {
  return meals.reduce((sum, { recipe }) => sum + recipe[nutrient], 0);
}
