import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useMemberData } from '@/hooks/use-account';
import { useDownloadedClassDetail } from '@/hooks/use-downloads';
import type { ClassDetail, ClassItem } from '@/lib/api/generated';
import { getClassOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findCachedClass, toClassSummary } from '@/lib/explore/cached-summaries';

type KnownClass = {
  /** Available at once if a loaded list, the member data or a download contains the class. */
  classItem: ClassItem | undefined;
  detail: ClassDetail | undefined;
  query: UseQueryResult<ClassDetail>;
};

/** Requests a class, and until it arrives returns what the device already knows about it. */
export function useKnownClass(classId: number): KnownClass {
  const queryClient = useQueryClient();
  const query = useQuery(getClassOptions({ path: { id: classId } }));
  const downloadedDetail = useDownloadedClassDetail(classId);
  const memberClass = useMemberData((data) => data.classes.find(({ id }) => id === classId));
  const detail = query.data ?? downloadedDetail;
  const classItem = detail
    ? toClassSummary(detail)
    : (memberClass ?? findCachedClass(queryClient, classId));
  return { classItem, detail, query };
}
