import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ProgramsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Programs" left={<BackButton />} />}>{null}</Screen>;
}
