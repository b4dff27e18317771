import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useDock } from '@/lib/navigation/dock-store';

const DOCK_HEIGHT = sizes.miniPlayer + 2 * spacing.gapInline;

function reserveDockHeight(reservedHeight: number): void {
  useDock.setState({ reservedHeight });
}

/**
 * Makes every screen leave room for the mini player. While the keyboard is open, the screen gets
 * that room back and `isDockAvailable` is false.
 */
export function usePlayerDock(): { isDockAvailable: boolean } {
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (isKeyboardOpen) return;
    reserveDockHeight(DOCK_HEIGHT);
    return () => reserveDockHeight(0);
  }, [isKeyboardOpen]);

  return { isDockAvailable: !isKeyboardOpen };
}
