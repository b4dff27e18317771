import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function RecipeScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Recipe" left={<BackButton />} />}>{null}</Screen>;
}
