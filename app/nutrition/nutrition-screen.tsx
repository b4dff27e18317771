import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function NutritionScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Nutrition" left={<BackButton />} />}>{null}</Screen>;
}
