import type { Unit } from '@/lib/api/generated';

export type Quantity = { qty: number; unit: Unit };

/** Quantities with different base units are never added up. This is their display order. */
const BASE_UNITS = ['piece', 'g', 'ml', 'cup', 'tsp'] as const;

export type BaseQuantity = { qty: number; unit: (typeof BASE_UNITS)[number] };

export const UNIT_SIZES: Record<Unit, BaseQuantity> = {
  piece: { qty: 1, unit: 'piece' },
  g: { qty: 1, unit: 'g' },
  kg: { qty: 1000, unit: 'g' },
  ml: { qty: 1, unit: 'ml' },
  l: { qty: 1000, unit: 'ml' },
  cup: { qty: 1, unit: 'cup' },
  tsp: { qty: 1, unit: 'tsp' },
  tbsp: { qty: 3, unit: 'tsp' },
};

// Absorbs floating-point error, and thirds that an editor entered as 0.67.
const PIECE_TOLERANCE = 0.02;

export function toBaseQuantity({ qty, unit }: Quantity): BaseQuantity {
  return { qty: qty * UNIT_SIZES[unit].qty, unit: UNIT_SIZES[unit].unit };
}

/** Returns one unrounded total for each base unit that occurs in `quantities`. */
export function sumQuantities(quantities: Quantity[]): BaseQuantity[] {
  const baseQuantities = quantities.map(toBaseQuantity);
  return BASE_UNITS.map((unit) => ({
    qty: baseQuantities.reduce((sum, other) => sum + (other.unit === unit ? other.qty : 0), 0),
    unit,
  })).filter(({ qty }) => qty > 0);
}

/** Rounds a count up to the whole pieces that a shop sells. Other units are unchanged. */
export function roundUpPieces({ qty, unit }: Quantity): Quantity {
  return { qty: unit === 'piece' ? Math.max(1, Math.ceil(qty - PIECE_TOLERANCE)) : qty, unit };
}
