import { useClassesById, useMemberData } from '@/hooks/use-account';
import type { ClassItem } from '@/lib/api/generated';

/** Returns the favourite classes, most recently added first. */
export function useFavouriteClasses(): ClassItem[] {
  const favourites = useMemberData((data) => data.favourites);
  const classesById = useClassesById();
  return favourites.flatMap(({ classId }) => classesById.get(classId) ?? []);
}
