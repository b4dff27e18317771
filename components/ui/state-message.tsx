import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, TextButton } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { radii, shadows, sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { getErrorMessage, isNetworkError } from '@/lib/api/errors';

const ACTION_MIN_WIDTH = 220;

type Action = { label: string; onPress: () => void };

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: Action & { icon?: IconName; isLoading?: boolean; disabled?: boolean };
  secondaryAction?: Action;
};

/** An empty, locked or error state that says what to do next. */
export function StateMessage({ icon, title, message, action, secondaryAction }: Props): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useLayout();
  return (
    <Column align="center" justify="center" gap="gapInline" style={styles.container}>
      <View style={!isNarrow && styles.outerCircle}>
        <View style={!isNarrow && styles.innerCircle}>
          <Icon name={icon} size={40} color="brandText" />
        </View>
      </View>
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </Column>
  );
}

type LoadErrorProps = Pick<Props, 'title' | 'secondaryAction'> & {
  error: unknown;
  onRetry: () => unknown;
};

export function LoadError({ error, onRetry, ...props }: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      {...props}
      icon={isNetworkError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      message={getErrorMessage(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => void onRetry() }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.gapSection },
  outerCircle: {
    marginBottom: spacing.insetCard,
    padding: spacing.insetScreen,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
  innerCircle: {
    width: 2 * sizes.touchTarget,
    height: 2 * sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.control,
  },
  message: { width: '100%', maxWidth: sizes.dialogMaxWidth },
  action: { minWidth: ACTION_MIN_WIDTH, marginTop: spacing.insetCard },
}));
