import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  flex?: boolean;
  wrap?: boolean;
};

export function Column({ gap, align, justify, flex, wrap, style, ...props }: Props): ReactNode {
  const layout = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...props} style={[layout, flex && styles.flex, wrap && styles.wrap, style]} />;
}

export function Row({ style, ...props }: Props): ReactNode {
  return <Column align="center" {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flex: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
