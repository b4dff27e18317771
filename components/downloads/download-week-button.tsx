import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownloads } from '@/hooks/use-downloads';
import type { ClassItem } from '@/lib/api/generated';
import { isPending, isReady } from '@/lib/downloads/transitions';

/** Favourites and queues `classes`. Once all are queued, it shows progress and opens Downloads. */
export function DownloadWeekButton({ classes }: { classes: ClassItem[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { downloadClasses } = useDownloadActions();
  const classIds = new Set(classes.map(({ id }) => id));
  const downloads = useDownloads().filter(({ classId }) => classIds.has(classId));
  const readyCount = downloads.filter(isReady).length;
  const pendingCount = downloads.filter(isPending).length;

  if (readyCount + pendingCount < classIds.size) {
    return (
      <Button
        variant="neutral"
        size="small"
        icon="download-outline"
        label={t('downloads.week.download')}
        onPress={() => downloadClasses(classes)}
      />
    );
  }
  return (
    <Button
      variant="tonal"
      size="small"
      icon={pendingCount > 0 ? 'cloud-download-outline' : 'checkmark-circle'}
      label={
        pendingCount > 0
          ? t('downloads.week.progress', { number: readyCount + 1, total: classIds.size })
          : t('downloads.week.ready')
      }
      onPress={() => navigation.navigate('Downloads')}
    />
  );
}
