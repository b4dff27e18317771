import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';

type Props = { title: string; detail?: string; action?: { label: string; onPress: () => void } };

export function SectionHeader({ title, detail, action }: Props): ReactNode {
  return (
    <Row gap="gapStack" justify="space-between" style={styles.header}>
      <Text role="heading" variant="sectionTitle" style={styles.text}>
        {title}
      </Text>
      {detail ? (
        <Text variant="bodySmall" color="textSubtle" style={[styles.text, styles.detail]}>
          {detail}
        </Text>
      ) : null}
      {action && <TextButton aria-label={`${action.label}: ${title}`} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  text: { flexShrink: 1 },
  detail: { textAlign: 'right' },
});
