import type { Discipline, Level } from '@/lib/api/generated';

export const DISCIPLINES = [
  'hiit',
  'yoga',
  'pilates',
  'barre',
  'cycling',
  'strength',
  'functional',
  'dance',
  'stretching',
] as const satisfies Discipline[];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const satisfies Level[];

export const INTENSITIES = [1, 2, 3];

export function getIntensityName(intensity: number): 'gentle' | 'moderate' | 'intense' {
  if (intensity === 1) return 'gentle';
  return intensity === 2 ? 'moderate' : 'intense';
}
