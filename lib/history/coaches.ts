import type { ClassItem, Coach, CoachTotal } from '@/lib/api/generated';

export type RankedCoach = CoachTotal & { name: string; thumbnailUrl: string | undefined };

/**
 * Returns the coaches of `totals`, most classes first. `coaches` is empty offline, so a name may
 * also come from one of `classes`. A coach who is in neither is omitted.
 */
export function rankCoaches(
  totals: CoachTotal[],
  coaches: Coach[],
  classes: ClassItem[],
): RankedCoach[] {
  return totals
    .flatMap((total) => {
      const coach = coaches.find(({ id }) => id === total.coachId);
      const name =
        coach?.displayName ?? classes.find(({ coachId }) => coachId === total.coachId)?.coachName;
      return name ? [{ ...total, name, thumbnailUrl: coach?.thumbnailUrl }] : [];
    })
    .sort(
      (first, second) => second.classCount - first.classCount || second.minutes - first.minutes,
    );
}
