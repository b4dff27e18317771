import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  gap?: keyof typeof spacing;
  /** The parent's side margin. */
  inset?: 'screenInset' | 'columnInset';
  children: ReactNode;
};

/** A scrolling row that extends through its parent's side margin. */
export function HorizontalScroll({
  gap = 'gapStack',
  inset = 'screenInset',
  children,
}: Props): ReactNode {
  const margin = useLayout()[inset];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -margin }}
      contentContainerStyle={{ gap: spacing[gap], paddingHorizontal: margin }}
    >
      {children}
    </ScrollView>
  );
}
