import type { ClassItem } from '@/lib/api/generated';
import type { ReactNode } from 'react';

// PLACEHOLDER
export function DownloadAction(_: { classItem: ClassItem }): ReactNode {
  return null;
}
