import { apiMock } from '@/__tests__/support/api-mock';
import { buildClass } from '@/__tests__/support/builders';
import type { ClassItem, ProgramDetail } from '@/lib/api/generated';

export const CLASS_LIST_URL = /^\/classes(\?|$)/;
const CLASS_COUNT_URL = /^\/classes\/count/;

export const pilates = buildClass();
export const yoga = buildClass({ id: 2, title: 'Evening Slow Flow', disciplineId: 'yoga' });
export const hiit = buildClass({ id: 3, title: 'Power Intervals', disciplineId: 'hiit' });

export const program: ProgramDetail = {
  id: 1,
  title: 'Fresh Start',
  description: 'Two weeks to find your rhythm.',
  disciplineId: 'functional',
  level: 'beginner',
  place: 'home',
  weeks: 2,
  sessionCount: 2,
  coverUrl: 'https://api.test/cover.webp',
  thumbnailUrl: 'https://api.test/thumbnail.webp',
  sessions: [
    { week: 1, order: 1, classId: yoga.id },
    { week: 2, order: 1, classId: hiit.id },
  ],
  classes: [hiit, yoga],
};

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function parseQuery(url: string) {
  return decodeURIComponent(url.split('?')[1] ?? '')
    .split('&')
    .filter((parameter) => parameter !== '' && parameter !== 'q=');
}

/** Mocks class lists and counts with `getClasses`, which receives "name=value" parameters. */
export function mockClasses(getClasses: (parameters: string[]) => ClassItem[]) {
  apiMock.onGet(CLASS_LIST_URL).reply(({ url }) => [200, buildPage(getClasses(parseQuery(url)))]);
  apiMock
    .onGet(CLASS_COUNT_URL)
    .reply(({ url }) => [200, { count: getClasses(parseQuery(url)).length }]);
}
