import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function MembershipScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Membership" left={<BackButton />} />}>{null}</Screen>;
}
