import { spacing, typography } from '@/constants/theme';

/** Sizes on the 1920 × 1080 canvas that `ScaledViewport` fits to the window. */
export const tvSizes = {
  canvasWidth: 1920,
  canvasHeight: 1080,
  topBar: 176,
  cardWidth: 384,
  cardHeight: 216,
  cardStride: 384 + spacing.gapTv,
  button: 80,
  tab: 64,
  badge: 64,
  overlayInset: 64,
  icon: 32,
  focusBorder: 6,
  textMaxWidth: 880,
};

export const scrollTransition = { transitionProperty: 'transform', transitionDuration: '200ms' };

/** `numberOfLines` clips text to its line boxes, which must therefore contain the descenders. */
export const truncatedHeadline = { lineHeight: typography.tvHeadline.fontSize * 1.2 };
