import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONE_STYLES } from '@/components/ui/banner';
import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { tvSizes } from '@/tv/constants';

type Props = { tone: keyof typeof TONE_STYLES; icon?: IconName; message?: string };

export function Notice({ tone, icon, message }: Props): ReactNode {
  const { text, tint, icon: toneIcon } = TONE_STYLES[tone];
  return (
    <Row
      role="alert"
      gap="insetCard"
      style={[styles.notice, { backgroundColor: darkTheme.colors[tint] }]}
    >
      <Icon name={icon ?? toneIcon} size={tvSizes.icon} color={text} />
      <Text variant="tvMetadata" color={text}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    maxWidth: tvSizes.textMaxWidth,
    paddingHorizontal: spacing.gapSection,
    paddingVertical: spacing.insetCard,
    borderRadius: radii.hero,
  },
});
