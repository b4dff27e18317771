import { apiMock } from '@/__tests__/support/api-mock';
import type { MealPlan, Recipe, RecipeIngredient, Unit } from '@/lib/api/generated';
import { listDates } from '@/lib/dates/date-key';

const INGREDIENTS = {
  flour: { ingredientId: 1, name: 'Flour', pluralName: null, aisle: 'cupboard' },
  tomato: { ingredientId: 2, name: 'Tomato', pluralName: 'Tomatoes', aisle: 'produce' },
  milk: { ingredientId: 3, name: 'Milk', pluralName: null, aisle: 'dairyAndEggs' },
  rice: { ingredientId: 4, name: 'Rice', pluralName: null, aisle: 'grains' },
  onion: { ingredientId: 5, name: 'Onion', pluralName: 'Onions', aisle: 'produce' },
} as const;

export function buildIngredient(
  key: keyof typeof INGREDIENTS,
  qty: number,
  unit: Unit,
): RecipeIngredient {
  return { ...INGREDIENTS[key], qty, unit };
}

export function buildRecipe(overrides: Partial<Recipe> = {}): Recipe {
  return {
    id: 1,
    title: 'Onion Pilaf',
    coverUrl: 'https://api.test/cover.webp',
    thumbnailUrl: 'https://api.test/thumbnail.webp',
    dietTags: ['vegan', 'vegetarian'],
    durationMin: 25,
    kcal: 500,
    proteinG: 12,
    carbsG: 90,
    fatG: 10,
    servings: 4,
    ingredients: [buildIngredient('rice', 400, 'g'), buildIngredient('onion', 1, 'piece')],
    steps: ['Soften the onion.', 'Simmer the rice.'],
    ...overrides,
  };
}

/** A menu for the week of 2027-01-11 with one of `dinners` on each day from Monday. */
export function buildMealPlan(
  dinners: Recipe[],
  { id = 1, weekStart = '2027-01-11' } = {},
): MealPlan {
  const days = listDates(weekStart, 7).map((date, index) => ({
    date,
    meals: dinners[index] ? [{ slot: 'dinner' as const, recipeId: dinners[index].id }] : [],
  }));
  return { id, weekStart, days, recipes: [...new Set(dinners)] };
}

/** `plans` are in ascending order of week. */
export function mockMealPlans(...plans: MealPlan[]) {
  const items = plans.map(({ id, weekStart }) => ({ id, weekStart })).reverse();
  apiMock.onGet('/meal-plans?limit=100').reply(200, { items, nextCursor: null });
  for (const plan of plans) apiMock.onGet(`/meal-plans/${plan.id}`).reply(200, plan);
}
