import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ClassListScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ClassList" left={<BackButton />} />}>{null}</Screen>;
}
