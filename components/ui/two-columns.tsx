import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/stack';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = { primary: ReactNode; secondary: ReactNode };

/** Side by side on a wide screen, and stacked otherwise. Resizing keeps the children mounted. */
export function TwoColumns({ primary, secondary }: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <Column gap="gapStack" style={isWide && styles.sideBySide}>
      <Column gap="gapStack" style={isWide && styles.primary}>
        {primary}
      </Column>
      <Column gap="gapStack" style={isWide && styles.secondary}>
        {secondary}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row', gap: spacing.insetTablet },
  primary: { flex: 3 },
  secondary: { flex: 2, minWidth: sizes.secondaryColumnMinWidth },
});
