import type { TFunction } from 'i18next';

import type { RecipeIngredient } from '@/lib/api/generated';
import { groupByAisle, type ShoppingRow } from '@/lib/shopping/merging';
import {
  roundUpPieces,
  toBaseQuantity,
  UNIT_SIZES,
  type Quantity,
} from '@/lib/shopping/quantities';

const LARGE_METRIC_UNITS = { g: 'kg', ml: 'l' } as const;
const SMALLEST_FRACTION = 1 / 8;
const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: SMALLEST_FRACTION, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
];
const MAX_FRACTIONAL_AMOUNT = 5;

function formatMetricQuantity(qty: number, unit: 'g' | 'ml', t: TFunction): string {
  const largeUnit = LARGE_METRIC_UNITS[unit];
  const count = Math.max(1, Math.round(qty));
  const largeCount = count / UNIT_SIZES[largeUnit].qty;
  return largeCount >= 1
    ? t(`shopping.units.${largeUnit}`, { count: Number(largeCount.toFixed(2)) })
    : t(`shopping.units.${unit}`, { count });
}

/** Returns the nearest kitchen fraction as `amount`, and the `count` that selects its plural. */
function toFraction(qty: number): { amount: string; count: number } {
  const value = qty > MAX_FRACTIONAL_AMOUNT ? Math.round(qty) : Math.max(qty, SMALLEST_FRACTION);
  const integerPart = Math.floor(value + SMALLEST_FRACTION);
  const getDistance = (fraction: number): number => Math.abs(value - integerPart - fraction);
  const fraction = FRACTIONS.reduce((nearest, candidate) =>
    getDistance(candidate.value) < getDistance(nearest.value) ? candidate : nearest,
  );
  return {
    amount: `${integerPart || ''}${fraction.glyph}`,
    count: Math.ceil(integerPart + fraction.value),
  };
}

/** Uses teaspoons below two tablespoons, except for 1 and 1½ tablespoons. */
function formatSpoons(teaspoons: number, t: TFunction): string {
  const tablespoons = Number((teaspoons / UNIT_SIZES.tbsp.qty).toFixed(1));
  return tablespoons >= 2 || [1, 1.5].includes(tablespoons)
    ? t('shopping.units.tbsp', toFraction(Math.round(tablespoons * 2) / 2))
    : t('shopping.units.tsp', toFraction(teaspoons));
}

export function formatQuantity(quantity: Quantity, t: TFunction): string {
  const { qty, unit } = toBaseQuantity(quantity);
  if (unit === 'g' || unit === 'ml') return formatMetricQuantity(qty, unit, t);
  return unit === 'tsp' ? formatSpoons(qty, t) : t(`shopping.units.${unit}`, toFraction(qty));
}

export function getIngredientName(
  { name, pluralName }: Pick<RecipeIngredient, 'name' | 'pluralName'>,
  quantities: Quantity[],
): string {
  const isSingular = quantities.every(({ qty, unit }) => unit === 'piece' && qty <= 1);
  return isSingular ? name : (pluralName ?? name);
}

/** `quantity` is empty for a manual item. */
export function formatRow(row: ShoppingRow, t: TFunction): { name: string; quantity: string } {
  const quantities = row.quantities.map(roundUpPieces);
  return {
    name: getIngredientName(row, quantities),
    quantity: quantities.map((quantity) => formatQuantity(quantity, t)).join(' + '),
  };
}

/** Returns the unchecked rows as plain text, by aisle. */
export function formatShareText(rows: ShoppingRow[], t: TFunction): string {
  const paragraphs = groupByAisle(rows.filter((row) => !row.checked)).map(({ aisle, data }) => {
    const lines = data
      .map((row) => formatRow(row, t))
      .map(({ name, quantity }) => (quantity ? `• ${name}: ${quantity}` : `• ${name}`));
    return [t(`shopping.aisles.${aisle}`), ...lines].join('\n');
  });
  return [t('shopping.title'), ...paragraphs].join('\n\n');
}
