import { daysInWeek } from 'date-fns/constants';

import type { ClassItem, CountClassesData } from '@/lib/api/generated';
import { addDaysToKey, toLocalDate, type DateKey } from '@/lib/dates/date-key';

export type ClassQuery = NonNullable<CountClassesData['query']>;

/** The filter sheet's six filters. An empty array accepts every class. */
export type ClassFilters = Required<
  Pick<ClassQuery, 'discipline' | 'durationBand' | 'intensity' | 'equipment' | 'level' | 'place'>
>;

type DurationBand = ClassFilters['durationBand'][number];

export const EMPTY_FILTERS: ClassFilters = {
  discipline: [],
  durationBand: [],
  intensity: [],
  equipment: [],
  level: [],
  place: [],
};

export const DURATION_BANDS: DurationBand[] = ['15-20', '21-30', '31-45', '46-60'];

export const PLACES: ClassFilters['place'] = ['home', 'gym'];

export const EQUIPMENT_OPTIONS: ClassFilters['equipment'] = [
  'none',
  'mat',
  'dumbbells',
  'band',
  'kettlebell',
  'ball',
  'bike',
  'ring',
  'barre',
  'bench',
  'barbell',
  'cables',
  'machines',
];

export function countSelectedValues(filters: ClassFilters): number {
  return Object.values(filters).flat().length;
}

export function formatDurationBand(band: DurationBand): string {
  return band.replace('-', '–');
}

/** Returns the timestamp after which a class is new. It is constant for a day, so it caches. */
export function getNewClassCutoff(today: DateKey): string {
  return toLocalDate(addDaysToKey(today, -daysInWeek), '00:00').toISOString();
}

function isInDurationBand(durationMin: number, band: DurationBand): boolean {
  const [min, max] = band.split('-');
  return durationMin >= Number(min) && durationMin <= Number(max);
}

function matchesSelection<Value>(selected: Value[], values: Value[]): boolean {
  return selected.length === 0 || values.some((value) => selected.includes(value));
}

/** Applies the server's rule offline: values in a filter are alternatives, and filters use AND. */
export function matchesFilters(classItem: ClassItem, filters: ClassFilters): boolean {
  const { disciplineId, durationMin, intensity, equipment, level, place } = classItem;
  const bands = DURATION_BANDS.filter((band) => isInDurationBand(durationMin, band));
  return (
    matchesSelection(filters.discipline, [disciplineId]) &&
    matchesSelection(filters.durationBand, bands) &&
    matchesSelection(filters.intensity, [intensity]) &&
    matchesSelection(filters.equipment, equipment.length > 0 ? equipment : ['none']) &&
    matchesSelection(filters.level, [level]) &&
    matchesSelection(filters.place, [place])
  );
}
