import { daysInWeek } from 'date-fns/constants';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/stack';
import { sizes } from '@/constants/theme';

type Props = ComponentProps<typeof Column> & {
  /** The width of a label column that precedes the 7 days. */
  labelWidth?: number;
};

/** Extends into the screen margin where that is needed for 7 full touch targets in a row. */
export function WeekContainer({ labelWidth = 0, style, ...props }: Props): ReactNode {
  const minWidth = labelWidth + daysInWeek * sizes.touchTarget;
  return <Column {...props} style={[styles.container, { minWidth }, style]} />;
}

const styles = StyleSheet.create({ container: { width: '100%', alignSelf: 'center' } });
