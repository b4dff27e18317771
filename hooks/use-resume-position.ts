import { useMemberData } from '@/hooks/use-account';

/** A class that was closed earlier than this starts from the beginning. */
export const MIN_RESUME_SECONDS = 5;

/** Returns the saved position in seconds, or 0. */
export function useResumePosition(classId: number): number {
  const positionSeconds = useMemberData(
    (data) => data.playbackPositions.find((item) => item.classId === classId)?.positionSeconds ?? 0,
  );
  return positionSeconds >= MIN_RESUME_SECONDS ? positionSeconds : 0;
}
