import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function PaywallScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Paywall" left={<BackButton />} />}>{null}</Screen>;
}
