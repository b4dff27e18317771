import type { Aisle, ShoppingItem } from '@/lib/api/generated';
import { groupValues, type Group } from '@/lib/collections';
import { sumQuantities, type Quantity } from '@/lib/shopping/quantities';

/** One line of the list: every item of one ingredient, or one manual item. */
export type ShoppingRow = Pick<ShoppingItem, 'name' | 'pluralName' | 'aisle' | 'checked'> & {
  key: string;
  itemIds: string[];
  quantities: Quantity[];
  recipeCount: number;
};

type AisleSection = { aisle: Aisle; data: ShoppingRow[] };

// Manual items are in "other". It comes first, so that a new one is visible above the keyboard.
const AISLE_ORDER: Aisle[] = [
  'other',
  'produce',
  'fishAndMeat',
  'dairyAndEggs',
  'chilled',
  'bakery',
  'grains',
  'tinsAndJars',
  'nutsAndSeeds',
  'cupboard',
  'spices',
  'frozen',
];

function getRowKey({ id, ingredientId }: ShoppingItem): string {
  return ingredientId === null ? id : `ingredient:${ingredientId}`;
}

function buildRow(items: Group<ShoppingItem>): ShoppingRow {
  const { name, pluralName, aisle } = items[0];
  return {
    key: getRowKey(items[0]),
    name,
    pluralName,
    aisle,
    checked: items.every((item) => item.checked),
    itemIds: items.map((item) => item.id),
    quantities: sumQuantities(items.flatMap(({ qty, unit }) => (qty && unit ? { qty, unit } : []))),
    recipeCount: new Set(items.flatMap((item) => item.recipeIds)).size,
  };
}

/** Returns one row for each ingredient id and each manual item, sorted by name. */
export function mergeIngredients(items: ShoppingItem[]): ShoppingRow[] {
  const { compare } = new Intl.Collator();
  return groupValues(items, getRowKey)
    .map(buildRow)
    .sort((first, second) => compare(first.name, second.name) || compare(first.key, second.key));
}

export function groupByAisle(rows: ShoppingRow[]): AisleSection[] {
  return AISLE_ORDER.map((aisle) => ({
    aisle,
    data: rows.filter((row) => row.aisle === aisle),
  })).filter(({ data }) => data.length > 0);
}
