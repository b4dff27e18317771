import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { TONE_STYLES } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ToastTone } from '@/lib/feedback/toast';

function ToastCard({ tone, message }: { tone: ToastTone; message?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="gapStack" style={styles.card}>
      <Icon name={TONE_STYLES[tone].icon} color={TONE_STYLES[tone].text} />
      <Text variant="labelMedium" style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => isVisible && <ToastCard tone="success" message={text1} />,
  info: ({ text1, isVisible }) => isVisible && <ToastCard tone="info" message={text1} />,
  error: ({ text1, isVisible }) => isVisible && <ToastCard tone="error" message={text1} />,
};

/** Shows toasts below the header, where they cover no navigation control. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Toast
      config={CONFIG}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      topOffset={top + sizes.headerBar + spacing.gapInline}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    maxWidth: sizes.dialogMaxWidth,
    marginHorizontal: spacing.insetScreen,
    paddingHorizontal: spacing.insetCard,
    paddingVertical: spacing.gapStack,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.button,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
