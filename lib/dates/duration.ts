function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a duration as "mm:ss". */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return `${padTwoDigits(Math.floor(wholeSeconds / 60))}:${padTwoDigits(wholeSeconds % 60)}`;
}
