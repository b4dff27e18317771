export const BYTES_PER_MB = 1_000_000;
const MB_PER_GB = 1000;

export function roundToMegabytes(bytes: number): number {
  return Math.round(bytes / BYTES_PER_MB);
}

/** Formats a size as "360 MB" or "1.2 GB". */
export function formatBytes(bytes: number, formatNumber: (value: number) => string): string {
  const megabytes = roundToMegabytes(bytes);
  if (megabytes < MB_PER_GB) return `${formatNumber(megabytes)} MB`;
  return `${formatNumber(Number((megabytes / MB_PER_GB).toFixed(1)))} GB`;
}
