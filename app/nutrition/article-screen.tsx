import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';

// PLACEHOLDER
export function ArticleScreen(): ReactNode {
  return <Screen header={<ScreenHeader title="Article" left={<BackButton />} />}>{null}</Screen>;
}
