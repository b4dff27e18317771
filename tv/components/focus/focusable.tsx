import { useFocusable, type Direction } from '@noriginmedia/norigin-spatial-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

export type FocusableProps = Omit<ViewProps, 'children' | 'onFocus'> & {
  focusKey?: string;
  onPress?: () => void;
  onFocus?: () => void;
  /** A handler replaces the focus movement in its direction. */
  arrowHandlers?: Partial<Record<Direction, () => void>>;
  /** Must draw a focus indicator. */
  children: (isFocused: boolean) => ReactNode;
};

/** A control that the arrow keys focus, and that the OK key or a pointer remote activates. */
export function Focusable({
  focusKey,
  onPress,
  onFocus,
  arrowHandlers,
  children,
  style,
  ...props
}: FocusableProps): ReactNode {
  const { ref, focused, focusSelf } = useFocusable({
    focusKey,
    onFocus,
    onArrowPress: (direction) => {
      const handleArrow = arrowHandlers?.[direction as Direction];
      handleArrow?.();
      return !handleArrow;
    },
    onEnterPress: (_, { pressedKeys }) => {
      // A held key repeats, and would also activate the next screen's first control.
      if (pressedKeys.enter === 1) onPress?.();
    },
  });

  function handlePointerUp(): void {
    focusSelf();
    onPress?.();
  }

  return (
    <View
      ref={ref}
      role="button"
      tabIndex={-1}
      onPointerUp={handlePointerUp}
      {...props}
      style={[styles.control, style]}
    >
      {children(focused)}
    </View>
  );
}

const styles = StyleSheet.create({ control: { outlineStyle: 'solid', outlineWidth: 0 } });
