import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { Focusable } from '@/tv/components/focus/focusable';
import { tvSizes } from '@/tv/constants';

type Props = {
  label: string;
  isSelected: boolean;
  leading?: ReactNode;
  focusKey?: string;
  /** Called when the tab gets the focus. */
  onSelect: () => void;
  onPress: () => void;
};

export function TabButton({ label, isSelected, leading, onSelect, ...props }: Props): ReactNode {
  const unfocusedColor = isSelected ? 'textStrong' : 'textDefault';
  return (
    <Focusable role="tab" aria-selected={isSelected} onFocus={onSelect} {...props}>
      {(isFocused) => (
        <Row
          gap="insetCard"
          style={[styles.tab, isSelected && styles.selected, isFocused && styles.focused]}
        >
          {leading}
          <Text variant="tvLabel" color={isFocused ? 'textOnWhite' : unfocusedColor}>
            {label}
          </Text>
        </Row>
      )}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  tab: { height: tvSizes.tab, paddingHorizontal: spacing.insetTablet, borderRadius: radii.pill },
  selected: { backgroundColor: darkTheme.colors.divider },
  focused: { backgroundColor: darkTheme.colors.white },
});
