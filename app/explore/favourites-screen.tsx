import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function FavouritesScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Favourites" left={<BackButton />} />}>{null}</Screen>;
}
