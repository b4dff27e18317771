import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function CoachScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Coach" left={<BackButton />} />}>{null}</Screen>;
}
