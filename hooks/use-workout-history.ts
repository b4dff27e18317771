import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';

import { useMemberData } from '@/hooks/use-account';
import type { WorkoutLogPage } from '@/lib/api/generated';
import { listWorkoutLogsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPaging } from '@/lib/api/paging';
import { listCompletedClasses, sumActivity, type CompletedClass } from '@/lib/history/activity';

// Pages start at the newest log, so a large one usually reaches past those on the device.
const PAGE_SIZE = 100;

type WorkoutHistory = {
  completedClasses: CompletedClass[];
  hasOlderClasses: boolean;
  isLoading: boolean;
  error: unknown;
  loadOlderClasses: () => void;
};

/** Returns the classes on this device, followed by the older ones that have been loaded. */
export function useWorkoutHistory(): WorkoutHistory {
  const localLogs = useMemberData((data) => data.workoutLogs);
  const localClasses = useMemberData((data) => data.classes);
  const totalCount = useMemberData((data) => sumActivity(data.history.coaches).classCount);
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...listWorkoutLogsInfiniteOptions({ query: { limit: PAGE_SIZE } }),
    ...cursorPaging,
    select: ({ pages }: InfiniteData<WorkoutLogPage>) => pages,
    // Even the first page is requested only by `loadOlderClasses`.
    enabled: false,
  });

  const pages = data ?? [];
  return {
    completedClasses: listCompletedClasses(
      [...pages.flatMap(({ items }) => items), ...localLogs],
      [...pages.flatMap(({ classes }) => classes), ...localClasses],
    ),
    hasOlderClasses: data ? hasNextPage : localLogs.length < totalCount,
    isLoading: isFetching,
    error,
    loadOlderClasses: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
