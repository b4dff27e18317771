import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function DownloadsScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Downloads" left={<BackButton />} />}>{null}</Screen>;
}
