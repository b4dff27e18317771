import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_STYLES } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

type Props = { tone?: 'error' | 'warning'; title: string; message: string };

export function PairingAlert({ tone = 'error', title, message }: Props): ReactNode {
  const { colors } = useTheme();
  const { icon, text, tint } = TONE_STYLES[tone];
  useAnnouncement(`${title}. ${message}`);

  return (
    <Row
      accessible
      role="alert"
      align="flex-start"
      gap="gapStack"
      style={[styles.alert, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon} size={20} color={text} />
      <Column flex gap="gapLine">
        <Text variant="label" color={text}>
          {title}
        </Text>
        <Text variant="bodySmall">{message}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  alert: {
    paddingHorizontal: spacing.insetCard,
    paddingVertical: spacing.gapStack,
    borderRadius: radii.button,
  },
});
