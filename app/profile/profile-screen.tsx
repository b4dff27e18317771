import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ProfileScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Profile" left={<BackButton />} />}>{null}</Screen>;
}
