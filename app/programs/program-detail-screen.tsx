import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ProgramDetailScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="ProgramDetail" left={<BackButton />} />}>{null}</Screen>
  );
}
