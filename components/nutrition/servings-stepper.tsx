import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, sizes } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { SERVINGS_RANGE } from '@/lib/nutrition/recipes';

type Props = {
  label: string;
  hint: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  onChange: (value: number) => void;
};

export function ServingsStepper(props: Props): ReactNode {
  const { label, hint, decreaseLabel, increaseLabel, value, onChange } = props;
  const styles = useStyles();

  function renderButton(icon: 'add' | 'remove', buttonLabel: string, nextValue: number): ReactNode {
    const isDisabled = nextValue < SERVINGS_RANGE.min || nextValue > SERVINGS_RANGE.max;
    return (
      <IconButton
        icon={icon}
        label={buttonLabel}
        color={isDisabled ? 'outline' : 'brandText'}
        disabled={isDisabled}
        onPress={() => {
          onChange(nextValue);
          AccessibilityInfo.announceForAccessibility(`${label}: ${nextValue}`);
        }}
      />
    );
  }

  return (
    <Row gap="gapStack">
      <Column accessible flex>
        <Text variant="label">{label}</Text>
        <Text variant="bodySmall" color="textSubtle">
          {hint}
        </Text>
      </Column>
      <Row style={styles.stepper}>
        {renderButton('remove', decreaseLabel, value - 1)}
        <Text variant="header" isCentered style={styles.value}>
          {value}
        </Text>
        {renderButton('add', increaseLabel, value + 1)}
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { borderRadius: radii.pill, backgroundColor: colors.brandTint },
  value: { minWidth: sizes.chip },
}));
