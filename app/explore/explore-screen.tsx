import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ExploreScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Explore" left={<BackButton />} />}>{null}</Screen>;
}
