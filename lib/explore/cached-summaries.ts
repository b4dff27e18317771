import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import type { ClassDetail, ClassItem, Program, ProgramDetail } from '@/lib/api/generated';
import {
  listClassesInfiniteQueryKey,
  listProgramsInfiniteQueryKey,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { flattenPages } from '@/lib/api/paging';

// `getProgramQueryKey` requires an id, so it cannot build the prefix that matches every program.
const PROGRAM_DETAIL_KEY_PREFIX = [{ _id: 'getProgram' }];

function listCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<InfiniteData<{ items: Item[] }>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

/** Returns the class's summary from any class list or program that has been loaded. */
export function findCachedClass(queryClient: QueryClient, classId: number): ClassItem | undefined {
  const listedClasses = listCachedItems<ClassItem>(queryClient, listClassesInfiniteQueryKey());
  const programClasses = queryClient
    .getQueriesData<ProgramDetail>({ queryKey: PROGRAM_DETAIL_KEY_PREFIX })
    .flatMap(([, program]) => program?.classes ?? []);
  return [...listedClasses, ...programClasses].find(({ id }) => id === classId);
}

export function findCachedProgram(
  queryClient: QueryClient,
  programId: number,
): Program | undefined {
  const programs = listCachedItems<Program>(queryClient, listProgramsInfiniteQueryKey());
  return programs.find(({ id }) => id === programId);
}

/** Omits the detail's own fields, so that signed URLs are never stored with member data. */
export function toClassSummary(detail: ClassDetail): ClassItem {
  const { description, chapters, coachPhotoUrl, previewUrl, videoUrl, streamUrl, ...summary } =
    detail;
  return summary;
}
