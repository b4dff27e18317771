import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ShoppingListScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="ShoppingList" left={<BackButton />} />}>{null}</Screen>
  );
}
