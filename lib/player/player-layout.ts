import type { EdgeInsets } from 'react-native-safe-area-context';

import { aspectRatios, sizes, spacing } from '@/constants/theme';
import type { FullScreenMode } from '@/lib/player/player-store';

export const PLAYER_HEADER_HEIGHT = sizes.headerBar + spacing.gapInline;
const THUMBNAIL_HEIGHT = sizes.miniPlayer - 2 * spacing.gapInline;
/** The largest share of the window's width that the video takes beside the controls. */
const MAX_VIDEO_SHARE = 0.6;
const MIN_PANEL_WIDTH = 300;

type Size = { width: number; height: number };

export type Frame = Size & { left: number; top: number };

export type PlayerLayout = {
  /** Where the controls are: over the video, below it or beside it. */
  kind: 'fullScreen' | 'stacked' | 'sideBySide';
  videoFrame: Frame;
};

export const MINI_VIDEO_FRAME: Frame = {
  left: spacing.gapInline,
  top: spacing.gapInline,
  width: THUMBNAIL_HEIGHT * aspectRatios.cover,
  height: THUMBNAIL_HEIGHT,
};

/** Every mode has a layout in both orientations, because a tablet ignores the orientation lock. */
export function getPlayerLayout(
  { width, height }: Size,
  insets: EdgeInsets,
  mode: FullScreenMode,
): PlayerLayout {
  const isLandscape = width > height;
  if (mode === 'on' || (mode === 'automatic' && isLandscape)) {
    return { kind: 'fullScreen', videoFrame: { left: 0, top: 0, width, height } };
  }
  const headerBottom = insets.top + PLAYER_HEADER_HEIGHT;
  if (!isLandscape) {
    const videoFrame = { left: 0, top: headerBottom, width, height: width / aspectRatios.cover };
    return { kind: 'stacked', videoFrame };
  }
  const availableHeight = height - headerBottom - insets.bottom;
  const left = Math.max(insets.left, spacing.insetScreen);
  const safeWidth = width - left - insets.right;
  const availableWidth = Math.min(safeWidth * MAX_VIDEO_SHARE, safeWidth - MIN_PANEL_WIDTH);
  const videoHeight = Math.min(availableHeight, availableWidth / aspectRatios.cover);
  return {
    kind: 'sideBySide',
    videoFrame: {
      left,
      top: headerBottom + (availableHeight - videoHeight) / 2,
      width: videoHeight * aspectRatios.cover,
      height: videoHeight,
    },
  };
}

/** Keeps the full-screen controls inside the safe area, and off the bars beside the picture. */
export function getOverlayInsets({ width, height }: Size, insets: EdgeInsets): EdgeInsets {
  const sideInset = Math.max(insets.left, insets.right, (width - height * aspectRatios.cover) / 2);
  return { ...insets, left: sideInset, right: sideInset };
}
