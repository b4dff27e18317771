import type { ClassItem } from '@/lib/api/generated';
import type { ReactNode } from 'react';

// PLACEHOLDER
export function DownloadWeekButton(_: { classes: ClassItem[] }): ReactNode {
  return null;
}
