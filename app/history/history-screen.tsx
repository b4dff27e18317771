import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function HistoryScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="History" left={<BackButton />} />}>{null}</Screen>;
}
