import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getErrorMessage, isNetworkError } from '@/lib/api/errors';
import { IconBadge } from '@/tv/components/ui/icon-badge';
import { TvButton } from '@/tv/components/ui/tv-button';
import { tvSizes } from '@/tv/constants';

const ICON_BADGE_SIZE = 176;

type Props = { icon: IconName; title: string; message: string; children?: ReactNode };

/** An empty or error state that says what to do next. `children` are its buttons. */
export function TvMessage({ icon, title, message, children }: Props): ReactNode {
  return (
    <Column flex align="center" justify="center" gap="gapTv">
      <IconBadge icon={icon} size={ICON_BADGE_SIZE} color="brandText" background="brandTint" />
      <Column role="alert" gap="insetCard" style={styles.texts}>
        <Text role="heading" variant="tvSection" isCentered>
          {title}
        </Text>
        <Text variant="tvBody" isCentered>
          {message}
        </Text>
      </Column>
      <Row gap="gapSection">{children}</Row>
    </Column>
  );
}

type LoadErrorProps = Pick<Props, 'title' | 'children'> & {
  error: unknown;
  isRetrying: boolean;
  onRetry: () => void;
};

export function TvLoadError({
  title,
  error,
  isRetrying,
  onRetry,
  children,
}: LoadErrorProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TvMessage
      icon={isNetworkError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title}
      message={isRetrying ? t('tv.retrying') : getErrorMessage(error)}
    >
      <TvButton
        icon="refresh"
        label={t('common.tryAgain')}
        isLoading={isRetrying}
        onPress={onRetry}
      />
      {children}
    </TvMessage>
  );
}

const styles = StyleSheet.create({
  texts: { maxWidth: tvSizes.textMaxWidth },
});
