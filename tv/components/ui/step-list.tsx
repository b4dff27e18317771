import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii } from '@/constants/theme';
import { RichText } from '@/tv/components/ui/rich-text';

const NUMBER_SIZE = 56;

export function StepList({ steps }: { steps: string[] }): ReactNode {
  return (
    <Column role="list" gap="gapSection">
      {steps.map((step, index) => (
        <Row key={step} role="listitem" gap="gapSection">
          <Column align="center" justify="center" style={styles.number}>
            <Text variant="tvLabel" color="brandText">
              {index + 1}
            </Text>
          </Column>
          <Text variant="tvStep">
            <RichText text={step} />
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    borderRadius: radii.pill,
    backgroundColor: darkTheme.colors.brandTint,
  },
});
