import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useRemainingSeconds } from '@/hooks/use-remaining-seconds';
import { getErrorMessage, isNetworkError } from '@/lib/api/errors';
import { formatDuration } from '@/lib/dates/duration';
import { CODE_LENGTH } from '@/lib/pairing/validation';
import { Notice } from '@/tv/components/ui/notice';
import { RichText } from '@/tv/components/ui/rich-text';
import { tvSizes } from '@/tv/constants';
import type { PairingStatus } from '@/tv/lib/pairing-loop';

const CELL_HEIGHT = 172;

function CodeStatus({ pairing, error }: PairingStatus): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = useRemainingSeconds(pairing?.deadline ?? 0);
  if (isNetworkError(error)) {
    return <Notice tone="warning" icon="cloud-offline-outline" message={t('tv.pairing.offline')} />;
  }
  if (error) return <Notice tone="error" message={getErrorMessage(error)} />;
  return (
    <Row gap="gapStack">
      {pairing ? <Icon name="time-outline" size={tvSizes.icon} color="textSubtle" /> : <Spinner />}
      <Text role="timer" variant="tvBody" color="textSubtle">
        {pairing ? (
          <RichText text={t('tv.pairing.expiry', { time: formatDuration(remainingSeconds) })} />
        ) : (
          t('tv.pairing.loading')
        )}
      </Text>
    </Row>
  );
}

export function PairingCode(status: PairingStatus): ReactNode {
  const { t } = useTranslation();
  const characters = status.pairing && !status.error ? [...status.pairing.code] : [];
  return (
    <Column gap="insetTablet" style={styles.container}>
      <Row
        role="img"
        aria-hidden={characters.length === 0}
        aria-label={`${t('pairing.codeLabel')}: ${characters.join(' ')}`}
        gap="insetCard"
      >
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <Column key={index} flex align="center" justify="center" style={styles.cell}>
            <Text variant="tvCode">{characters[index]}</Text>
          </Column>
        ))}
      </Row>
      <Column style={styles.status}>
        <CodeStatus {...status} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.insetCard },
  cell: {
    height: CELL_HEIGHT,
    borderWidth: 2,
    borderColor: darkTheme.colors.controlSelected,
    borderRadius: radii.sheet,
    backgroundColor: darkTheme.colors.controlBackground,
  },
  status: { height: spacing.gapTv },
});
