import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function DevicesScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Devices" left={<BackButton />} />}>{null}</Screen>;
}
