import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { radii, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { INTENSITIES } from '@/lib/catalogue/options';

const BAR_WIDTH = 3;

type Props = { intensity: number; color?: ColorName };

export function IntensityBars({ intensity, color = 'textDefault' }: Props): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return (
    <Row align="flex-end" gap="gapLine">
      {INTENSITIES.map((step) => (
        <View
          key={step}
          style={[
            styles.bar,
            { height: BAR_WIDTH * (step + 1), backgroundColor },
            step > intensity && styles.inactive,
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
  inactive: { opacity: 0.3 },
});
