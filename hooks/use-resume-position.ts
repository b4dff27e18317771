// PLACEHOLDER
/** Returns the saved position in seconds, or 0. */
export function useResumePosition(_classId: number): number {
  return 0;
}
