import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ClassDetailScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="ClassDetail" left={<BackButton />} />}>{null}</Screen>
  );
}
