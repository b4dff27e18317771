import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { Focusable } from '@/tv/components/focus/focusable';
import { tvSizes } from '@/tv/constants';

type Props = {
  label: string;
  icon?: IconName;
  isLoading?: boolean;
  focusKey?: string;
  onPress: () => void;
};

export function TvButton({ label, icon, isLoading, ...props }: Props): ReactNode {
  return (
    <Focusable aria-label={label} aria-busy={isLoading} {...props}>
      {(isFocused) => {
        const color = isFocused ? 'textOnWhite' : 'textStrong';
        return (
          <Row
            justify="center"
            gap="insetCard"
            style={[styles.button, isFocused && styles.focused]}
          >
            {isLoading && <Spinner size="large" color={color} />}
            {icon && !isLoading && <Icon name={icon} size={tvSizes.icon} color={color} />}
            <Text variant="tvLabel" color={color}>
              {label}
            </Text>
          </Row>
        );
      }}
    </Focusable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: tvSizes.button,
    paddingHorizontal: spacing.gapTv,
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.divider,
  },
  focused: { backgroundColor: darkTheme.colors.white },
});
