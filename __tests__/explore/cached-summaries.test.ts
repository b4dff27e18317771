import { QueryClient } from '@tanstack/react-query';

import { buildPage, hiit, mockClasses, program, yoga } from '@/__tests__/explore/catalogue-mock';
import { apiMock } from '@/__tests__/support/api-mock';
import {
  getProgramOptions,
  listClassesInfiniteOptions,
  listProgramsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { configureApi } from '@/lib/api/http';
import { cursorPaging } from '@/lib/api/paging';
import { findCachedClass, findCachedProgram } from '@/lib/explore/cached-summaries';

const queryClient = new QueryClient();

beforeAll(() => configureApi({ apiUrl: '', getToken: () => 'token', onUnauthorized: jest.fn() }));
afterEach(() => queryClient.clear());

it('finds a class in the results of any search', async () => {
  mockClasses(() => [hiit, yoga]);
  const options = listClassesInfiniteOptions({ query: { q: 'amara' } });
  await queryClient.fetchInfiniteQuery({ ...options, ...cursorPaging });
  expect(findCachedClass(queryClient, yoga.id)).toEqual(yoga);
});

it('finds a class in a loaded program', async () => {
  apiMock.onGet('/programs/1').reply(200, program);
  await queryClient.fetchQuery(getProgramOptions({ path: { id: 1 } }));
  expect(findCachedClass(queryClient, yoga.id)).toEqual(yoga);
});

it('finds a program in the loaded list', async () => {
  apiMock.onGet('/programs').reply(200, buildPage([program]));
  await queryClient.fetchInfiniteQuery({ ...listProgramsInfiniteOptions(), ...cursorPaging });
  expect(findCachedProgram(queryClient, program.id)).toEqual(program);
});
