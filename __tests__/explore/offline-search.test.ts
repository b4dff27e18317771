import { buildClass } from '@/__tests__/support/builders';
import { EMPTY_FILTERS } from '@/lib/explore/filters';
import { searchOfflineClasses } from '@/lib/explore/offline-search';
import { i18n } from '@/lib/i18n/i18n';

const classes = [
  buildClass({ title: 'Deep Core', coachName: 'Amara Okafor', disciplineId: 'pilates' }),
  buildClass({ title: 'Evening Flow', coachName: 'Lucía Muñoz', disciplineId: 'yoga' }),
  buildClass({ title: 'Slow Full-Body', coachName: 'Amara Okafor', disciplineId: 'strength' }),
];

function searchTitles(searchText, filters = EMPTY_FILTERS) {
  return searchOfflineClasses(classes, searchText, filters).map(({ title }) => title);
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['a title', 'core', ['Deep Core']],
  ['a coach', 'okafor', ['Deep Core', 'Slow Full-Body']],
  ['a discipline', 'yoga', ['Evening Flow']],
  ['an unfinished word', 'pil', ['Deep Core']],
  ['words from different fields', 'amara pilates', ['Deep Core']],
  ['capitals and extra spaces', '  DEEP   core ', ['Deep Core']],
  ['missing accents', 'lucia munoz', ['Evening Flow']],
  ['added accents', 'pilátes', ['Deep Core']],
  ['different punctuation', 'full body!', ['Slow Full-Body']],
  ['transposed letters', 'yoag', ['Evening Flow']],
  ['a missing letter', 'strenth', ['Slow Full-Body']],
  ['an extra letter', 'pillates', ['Deep Core']],
  ['a wrong letter', 'evaning', ['Evening Flow']],
])('finds classes by %s', (_description, searchText, expected) => {
  expect(searchTitles(searchText)).toEqual(expected);
});

it('does not treat a word that occurs in a class as a typo', () => {
  expect(searchTitles('flow')).toEqual(['Evening Flow']);
});

it('finds nothing for an unrelated word', () => {
  expect(searchTitles('stretching')).toEqual([]);
});

it('returns every class for blank text', () => {
  expect(searchTitles(' ')).toHaveLength(classes.length);
});

it('combines the text with the filters', () => {
  const titles = searchTitles('amara', { ...EMPTY_FILTERS, discipline: ['strength'] });
  expect(titles).toEqual(['Slow Full-Body']);
});

it('finds a discipline by its name in the app’s language', async () => {
  await i18n.changeLanguage('es');
  expect(searchTitles('fuerza')).toEqual(['Slow Full-Body']);
});
