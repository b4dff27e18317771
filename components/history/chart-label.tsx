import type { ReactNode } from 'react';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';

type Props = { color?: ColorName; children: string };

export function ChartLabel({ color = 'textSubtle', children }: Props): ReactNode {
  return (
    <Text variant="labelSmall" color={color} isCentered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
      {children}
    </Text>
  );
}
