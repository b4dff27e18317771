import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { aspectRatios, darkTheme } from '@/constants/theme';

const { screenBackground, scrimStrong, scrimLight, transparent } = darkTheme.colors;

type Props = { width: number; style?: StyleProp<ViewStyle>; children: ReactNode };

/** Positions a 16:9 image in the top right corner, and fades its left and bottom edges. */
export function Backdrop({ width, style, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.backdrop, { width, height: width / aspectRatios.cover }, style]}
    >
      {children}
      <LinearGradient
        colors={[screenBackground, scrimStrong, scrimLight, transparent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        locations={[0.02, 0.2, 0.42, 0.66]}
        style={styles.fade}
      />
      <LinearGradient
        colors={[transparent, scrimLight, scrimStrong, screenBackground]}
        locations={[0.62, 0.8, 0.93, 0.99]}
        style={styles.fade}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, right: 0 },
  // The overlap hides the image's edge at fractional scales.
  fade: { position: 'absolute', top: 0, right: 0, bottom: -2, left: -2 },
});
