import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function DeleteAccountScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="DeleteAccount" left={<BackButton />} />}>{null}</Screen>
  );
}
