import { buildClass } from '@/__tests__/support/builders';
import {
  DURATION_BANDS,
  EMPTY_FILTERS,
  getNewClassCutoff,
  matchesFilters,
} from '@/lib/explore/filters';

function isMatch(classFields, filters) {
  return matchesFilters(buildClass(classFields), { ...EMPTY_FILTERS, ...filters });
}

it.each([
  [15, '15-20'],
  [20, '15-20'],
  [21, '21-30'],
  [30, '21-30'],
  [31, '31-45'],
  [45, '31-45'],
  [46, '46-60'],
  [60, '46-60'],
])('puts %i minutes in the %s band only', (durationMin, expected) => {
  const bands = DURATION_BANDS.filter((band) => isMatch({ durationMin }, { durationBand: [band] }));
  expect(bands).toEqual([expected]);
});

describe.each([
  ['discipline', 'pilates', 'yoga'],
  ['durationBand', '21-30', '46-60'],
  ['intensity', 2, 3],
  ['equipment', 'mat', 'bike'],
  ['level', 'intermediate', 'advanced'],
  ['place', 'home', 'gym'],
])('the %s filter', (name, matchingValue, otherValue) => {
  it('rejects a class with another value', () => {
    expect(isMatch({}, { [name]: [otherValue] })).toBe(false);
  });

  it('treats its values as alternatives', () => {
    expect(isMatch({}, { [name]: [otherValue, matchingValue] })).toBe(true);
  });
});

it('combines filters with AND', () => {
  expect(isMatch({ place: 'home' }, { discipline: ['pilates'], place: ['gym'] })).toBe(false);
});

it.each([
  [[], true],
  [['mat'], false],
])('matches equipment %j against "none": %s', (equipment, expected) => {
  expect(isMatch({ equipment }, { equipment: ['none'] })).toBe(expected);
});

it('counts classes as new from local midnight seven days ago', () => {
  expect(new Date(getNewClassCutoff('2027-01-11'))).toEqual(new Date(2027, 0, 4));
});
