import * as z from 'zod/mini';

export const WATER_STEP_ML = 250;
export const MAX_DAILY_WATER_ML = 6000;
export const MIN_WATER_GOAL_ML = 500;
export const MAX_WATER_GOAL_ML = 5000;

export const MOODS = [
  { score: 1, name: 'drained' },
  { score: 2, name: 'low' },
  { score: 3, name: 'okay' },
  { score: 4, name: 'good' },
  { score: 5, name: 'great' },
] as const;
export const MAX_MOOD_NOTE_LENGTH = 200;

/** Reads "2000", "2,000", "2.000", "2 000" or "2000 ml". Any other text gives NaN. */
function parseMillilitres(text: string): number {
  const match = /^(\d+)(?:[\s.,](\d{3}))?\s*(?:ml)?$/i.exec(text.trim());
  return match ? Number(`${match[1]}${match[2] ?? ''}`) : NaN;
}

export const waterGoalSchema = z.object({
  goalMl: z.pipe(
    z.pipe(z.string(), z.transform(parseMillilitres)),
    z.number().check(z.gte(MIN_WATER_GOAL_ML), z.lte(MAX_WATER_GOAL_ML)),
  ),
});
