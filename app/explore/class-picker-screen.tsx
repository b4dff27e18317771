import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ClassPickerScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="ClassPicker" left={<BackButton />} />}>{null}</Screen>
  );
}
