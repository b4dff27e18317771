import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

const MAX_HEADLINE_LENGTH = 40;

/** The heading of a detail screen. A long `title` uses smaller type, so content stays in view. */
export function DetailTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" variant={title.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}>
      {title}
    </Text>
  );
}
