import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function MealPlanScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="MealPlan" left={<BackButton />} />}>{null}</Screen>;
}
