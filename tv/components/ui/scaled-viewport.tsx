import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { darkTheme } from '@/constants/theme';
import { tvSizes } from '@/tv/constants';

/** Lays its children out at 1920 × 1080, and scales the result to fit the window. */
export function ScaledViewport({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useWindowDimensions();
  const scale = Math.min(width / tvSizes.canvasWidth, height / tvSizes.canvasHeight);
  return (
    <View style={styles.window}>
      <View style={{ width: tvSizes.canvasWidth * scale, height: tvSizes.canvasHeight * scale }}>
        <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: darkTheme.colors.screenBackground,
  },
  canvas: {
    width: tvSizes.canvasWidth,
    height: tvSizes.canvasHeight,
    overflow: 'hidden',
    transformOrigin: 'top left',
  },
});
