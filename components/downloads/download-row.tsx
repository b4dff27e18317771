import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassRow } from '@/components/classes/class-row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloadPercent } from '@/hooks/use-downloads';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useLayout } from '@/hooks/use-layout';
import { formatBytes, roundToMegabytes } from '@/lib/downloads/sizes';
import { isPending, type Download } from '@/lib/downloads/transitions';

type Props = { download: Download };

function PendingStatus({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const percent = useDownloadPercent(download);
  const total = roundToMegabytes(download.bytes);
  const received = Math.round((total * percent) / 100);
  const waitingText = t(isOnline ? 'downloads.queued' : 'downloads.waitingForConnection');
  return (
    <Column gap="gapTight">
      <Text variant="bodySmall" color="textSubtle">
        {download.state === 'queued'
          ? waitingText
          : t('downloads.progress', { percent, received, total })}
      </Text>
      <ProgressBar fractions={[percent / 100]} height={4} />
    </Column>
  );
}

function SettledStatus({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const hasFailed = download.state === 'failed';
  const duration = t('common.minutes', { count: download.classItem.durationMin });
  return (
    <Row gap="gapTight">
      <Icon
        name={hasFailed ? 'alert-circle' : 'checkmark-circle'}
        size={16}
        color={hasFailed ? 'statusErrorText' : 'statusSuccessText'}
      />
      <Text
        variant={hasFailed ? 'bodySmallStrong' : 'bodySmall'}
        color={hasFailed ? 'statusErrorText' : 'textSubtle'}
        style={styles.status}
      >
        {hasFailed
          ? t(`downloads.failures.${download.failure}`)
          : `${duration} · ${formatBytes(download.bytes, formatNumber)}`}
      </Text>
    </Row>
  );
}

export function DownloadRow({ download }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const { downloadClass, deleteDownload } = useDownloadActions();
  const { classId, classItem } = download;
  const { title } = classItem;
  const isCancellable = isPending(download);
  const retryButton = download.state === 'failed' && (
    <Button
      variant="tonal"
      size="small"
      icon="refresh"
      label={t('downloads.retry')}
      aria-label={t('downloads.retryClass', { title })}
      onPress={() => downloadClass(classItem)}
      style={!isWide && styles.retry}
    />
  );
  return (
    <>
      <ClassRow
        classItem={classItem}
        onPress={() => navigation.navigate('ClassDetail', { classId })}
        trailing={
          <>
            {isWide && retryButton}
            <IconButton
              icon={isCancellable ? 'close-circle-outline' : 'trash-outline'}
              label={t(isCancellable ? 'downloads.cancelClass' : 'downloads.deleteClass', {
                title,
              })}
              onPress={() => deleteDownload(download)}
            />
          </>
        }
      >
        {isCancellable ? (
          <PendingStatus download={download} />
        ) : (
          <SettledStatus download={download} />
        )}
      </ClassRow>
      {!isWide && retryButton}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
  retry: { marginHorizontal: spacing.gapInline, marginBottom: spacing.gapInline },
});
