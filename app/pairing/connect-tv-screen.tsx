import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ConnectTvScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="ConnectTv" left={<BackButton />} />}>{null}</Screen>;
}
