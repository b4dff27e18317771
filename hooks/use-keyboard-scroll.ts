import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

type ScrollProps = { ref: RefObject<ScrollView | null>; onLayout: () => void };

/**
 * Returns props that keep the end of a scroll view above the keyboard. Both triggers are needed:
 * iOS resizes the view before `keyboardDidShow`, and Android after it.
 */
export function useKeyboardScroll(): ScrollProps {
  const ref = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => ref.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);
  return {
    ref,
    onLayout: () => {
      if (Keyboard.isVisible()) ref.current?.scrollToEnd();
    },
  };
}
