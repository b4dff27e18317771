import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { radii, sizes, spacing } from '@/constants/theme';
import { useDock } from '@/lib/navigation/dock-store';
import { MINI_VIDEO_FRAME, type Frame } from '@/lib/player/player-layout';
import { minimizePlayer } from '@/lib/player/player-store';

// Reanimated skips these animations if the device asks for reduced motion.
const TRANSITION = { duration: 260 };
const DRAG_ACTIVATION_DISTANCE = 12;
const MINIMIZE_DISTANCE = 100;
const MINIMIZE_VELOCITY = 800;

type PlayerTransition = {
  containerStyle: AnimatedStyle<ViewStyle>;
  videoStyle: AnimatedStyle<ViewStyle>;
  controlsStyle: AnimatedStyle<ViewStyle>;
  /** Dragging down shrinks the player, and releasing far enough minimizes it. */
  dragGesture: PanGesture;
};

function interpolateValue(miniValue: number, expandedValue: number, expansion: number): number {
  'worklet';
  return miniValue + (expandedValue - miniValue) * expansion;
}

/** Resizes the player between its dock and the window, where the video has `videoFrame`. */
export function usePlayerTransition(isExpanded: boolean, videoFrame: Frame): PlayerTransition {
  const { width, height } = useWindowDimensions();
  const dockBottom = useDock((dock) => dock.bottomOffset) + spacing.gapInline;
  const dockWidth = Math.min(width - 2 * spacing.gapInline, sizes.contentMaxWidth);
  const dockTop = height - dockBottom - sizes.miniPlayer;
  const expansion = useSharedValue(0);

  useEffect(() => {
    expansion.set(withTiming(isExpanded ? 1 : 0, TRANSITION));
  }, [expansion, isExpanded]);

  const containerStyle = useAnimatedStyle(() => ({
    left: interpolateValue((width - dockWidth) / 2, 0, expansion.get()),
    bottom: interpolateValue(dockBottom, 0, expansion.get()),
    width: interpolateValue(dockWidth, width, expansion.get()),
    height: interpolateValue(sizes.miniPlayer, height, expansion.get()),
    borderRadius: interpolateValue(radii.card, 0, expansion.get()),
  }));

  const videoStyle = useAnimatedStyle(() => ({
    left: interpolateValue(MINI_VIDEO_FRAME.left, videoFrame.left, expansion.get()),
    top: interpolateValue(MINI_VIDEO_FRAME.top, videoFrame.top, expansion.get()),
    width: interpolateValue(MINI_VIDEO_FRAME.width, videoFrame.width, expansion.get()),
    height: interpolateValue(MINI_VIDEO_FRAME.height, videoFrame.height, expansion.get()),
    borderRadius: interpolateValue(radii.thumbnail, 0, expansion.get()),
  }));

  // The controls are visible only in the last quarter of the transition.
  const controlsStyle = useAnimatedStyle(() => ({ opacity: clamp(4 * expansion.get() - 3, 0, 1) }));

  const dragGesture = Gesture.Pan()
    .withTestId('player-drag')
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      'worklet';
      expansion.set(clamp(1 - translationY / dockTop, 0, 1));
    })
    .onEnd(({ translationY, velocityY }, wasReleased) => {
      'worklet';
      const isFarEnough = translationY > MINIMIZE_DISTANCE || velocityY > MINIMIZE_VELOCITY;
      if (wasReleased && isFarEnough) scheduleOnRN(minimizePlayer);
      else expansion.set(withTiming(1, TRANSITION));
    });

  return { containerStyle, videoStyle, controlsStyle, dragGesture };
}
