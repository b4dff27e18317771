import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  /** One value from 0 to 1 for each segment. */
  fractions: number[];
  height?: number;
};

/** A decorative bar. The text beside it gives the same progress to screen readers. */
export function ProgressBar({ fractions, height = 6 }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="gapTight">
      {fractions.map((fraction, index) => (
        <View key={index} style={styles.track}>
          <View style={[styles.fill, { height, width: `${fraction * 100}%` }]} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { borderRadius: radii.pill, backgroundColor: colors.brandFill },
}));
