import type { EdgeInsets } from 'react-native-safe-area-context';

import { aspectRatios, sizes, spacing } from '@/constants/theme';
import type { FullScreenMode } from '@/lib/player/player-store';

export const PLAYER_HEADER_HEIGHT = sizes.headerBar + spacing.gapInline;
const THUMBNAIL_HEIGHT = sizes.miniPlayer - 2 * spacing.gapInline;
/** The largest share of the window's width that the video takes beside the controls. */
const MAX_VIDEO_SHARE = 0.6;

export type Frame = { left: number; top: number; width: number; height: number };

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
  { width, height }: Pick<Frame, 'width' | 'height'>,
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
  const availableWidth = (width - insets.left - insets.right) * MAX_VIDEO_SHARE;
  const videoHeight = Math.min(availableHeight, availableWidth / aspectRatios.cover);
  return {
    kind: 'sideBySide',
    videoFrame: {
      left: Math.max(insets.left, spacing.insetScreen),
      top: headerBottom + (availableHeight - videoHeight) / 2,
      width: videoHeight * aspectRatios.cover,
      height: videoHeight,
    },
  };
}
