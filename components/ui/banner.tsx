import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, spacing, type ColorName } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

export const TONE_STYLES = {
  info: { icon: 'information-circle', text: 'brandText', tint: 'brandTint' },
  success: { icon: 'checkmark-circle', text: 'statusSuccessText', tint: 'statusSuccessTint' },
  warning: { icon: 'warning', text: 'statusWarningText', tint: 'statusWarningTint' },
  error: { icon: 'alert-circle', text: 'statusErrorText', tint: 'statusErrorTint' },
} satisfies Record<string, { icon: IconName; text: ColorName; tint: ColorName }>;

type Props = { tone: keyof typeof TONE_STYLES; icon?: IconName; title?: string; message?: string };

export function Banner({ tone, icon, title, message }: Props): ReactNode {
  const { colors } = useTheme();
  const { text, tint, icon: toneIcon } = TONE_STYLES[tone];
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <Row
      accessible
      role="alert"
      gap="gapStack"
      style={[styles.banner, { backgroundColor: colors[tint] }]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={text} />
      <Row flex wrap style={styles.texts}>
        {title ? (
          <Text variant="bodySmallStrong" color={text}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="bodySmall" color={text}>
            {message}
          </Text>
        ) : null}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: spacing.gapStack, borderRadius: radii.button },
  texts: { columnGap: spacing.gapTight },
});
