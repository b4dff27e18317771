import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/constants/theme';

type Layout = {
  width: number;
  height: number;
  isLandscape: boolean;
  /** True on small phones, and when large text leaves as little room. */
  isNarrow: boolean;
  /** True on tablets, except in a narrow split view. */
  isWide: boolean;
  isTall: boolean;
  /** The side margin of full-width content, such as grids. */
  screenInset: number;
  /** The side margin that centres a single column of bounded width. */
  columnInset: number;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isWide = width >= sizes.wideScreenMinWidth;
  const screenInset = isWide ? spacing.insetTablet : spacing.insetScreen;
  return {
    width,
    height,
    isLandscape: width > height,
    isNarrow: width / fontScale <= sizes.narrowScreenMaxWidth,
    isWide,
    isTall: height >= sizes.tallScreenMinHeight,
    screenInset,
    columnInset: Math.max(screenInset, (width - sizes.contentMaxWidth) / 2),
  };
}
