import * as z from 'zod/mini';

import type { Goal, PlacePreference } from '@/lib/api/generated';
import { DISCIPLINES, LEVELS } from '@/lib/catalogue/options';
import { scheduleSchema } from '@/lib/plan/validation';

export const GOALS = [
  'getStronger',
  'loseWeight',
  'improveFitness',
  'improveFlexibility',
  'reduceStress',
] as const satisfies Goal[];

export const PLACE_PREFERENCES = ['home', 'gym', 'both'] as const satisfies PlacePreference[];

export const questionnaireSchema = z.extend(scheduleSchema, {
  goal: z.enum(GOALS),
  level: z.enum(LEVELS),
  disciplines: z.array(z.enum(DISCIPLINES)).check(z.minLength(1)),
  place: z.enum(PLACE_PREFERENCES),
});

export type Answers = z.infer<typeof questionnaireSchema>;

/** Each step is named after the field that it requires. */
export const STEPS = ['goal', 'level', 'disciplines', 'place', 'trainingDays'] as const;
export type Step = (typeof STEPS)[number];
