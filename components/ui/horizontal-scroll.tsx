import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = { gap?: keyof typeof spacing; children: ReactNode };

/** A scrolling row that extends through its parent's screen margin. */
export function HorizontalScroll({ gap = 'gapStack', children }: Props): ReactNode {
  const { screenInset } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -screenInset }}
      contentContainerStyle={{ gap: spacing[gap], paddingHorizontal: screenInset }}
    >
      {children}
    </ScrollView>
  );
}
