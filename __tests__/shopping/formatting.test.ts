import { buildRecipe } from '@/__tests__/nutrition/builders';
import { i18n } from '@/lib/i18n/i18n';
import { formatQuantity, formatShareText } from '@/lib/shopping/formatting';
import { buildManualItem, buildRecipeItems } from '@/lib/shopping/items';
import { mergeIngredients } from '@/lib/shopping/merging';

it.each([
  [0.2, 'g', '1 g'],
  [999.6, 'g', '1 kg'],
  [1234, 'ml', '1.23 l'],
  [0.02, 'tsp', '⅛ tsp'],
  [4, 'tsp', '4 tsp'],
  [4.5, 'tsp', '1½ tbsp'],
  [0.5, 'tbsp', '1½ tsp'],
  [0.5, 'cup', '½ cup'],
  [1.25, 'cup', '1¼ cups'],
  [2 / 3, 'piece', '⅔'],
  [0.95, 'piece', '1'],
  [10.67, 'piece', '11'],
] as const)('formats %d %s as %s', (qty, unit, expected) => {
  expect(formatQuantity({ qty, unit }, i18n.t)).toBe(expected);
});

it('uses a decimal comma in Spanish', () => {
  expect(formatQuantity({ qty: 1500, unit: 'g' }, i18n.getFixedT('es'))).toBe('1,5 kg');
});

it('shares the unchecked rows by aisle', () => {
  const items = [...buildRecipeItems(buildRecipe(), 4), buildManualItem('soap', '2 x soap')].map(
    (item) => ({
      ...item,
      checked: item.name === 'Onion',
    }),
  );
  expect(formatShareText(mergeIngredients(items), i18n.t)).toBe(
    'Shopping list\n\nExtras\n• 2 x soap\n\nGrains and pasta\n• Rice: 400 g',
  );
});
