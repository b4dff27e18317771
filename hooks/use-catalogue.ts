import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/use-is-online';
import type { ClassItem, Program } from '@/lib/api/generated';
import {
  countClassesOptions,
  listClassesInfiniteOptions,
  listProgramsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import type { ClassQuery } from '@/lib/explore/filters';

/** When `query` changes, the previous classes stay in `data` until the new ones arrive. */
export function useClassList(query: ClassQuery): UseInfiniteQueryResult<ClassItem[]> {
  return useInfiniteQuery({
    ...listClassesInfiniteOptions({ query }),
    ...cursorPaging,
    select: flattenPages<ClassItem>,
    placeholderData: keepPreviousData,
  });
}

export function useClassCount(query: ClassQuery): UseQueryResult<number> {
  const isOnline = useIsOnline();
  return useQuery({
    ...countClassesOptions({ query }),
    enabled: isOnline,
    select: ({ count }) => count,
    placeholderData: keepPreviousData,
  });
}

export function useProgramList(): UseInfiniteQueryResult<Program[]> {
  return useInfiniteQuery({
    ...listProgramsInfiniteOptions(),
    ...cursorPaging,
    select: flattenPages<Program>,
  });
}
