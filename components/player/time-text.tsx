import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';

/** Text whose digits have equal widths, so that a running time does not shift. */
export function TimeText(props: Omit<ComponentProps<typeof Text>, 'style'>): ReactNode {
  return (
    <Text
      variant="bodySmall"
      color="textSubtle"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
      style={styles.time}
    />
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0, fontVariant: ['tabular-nums'] } });
