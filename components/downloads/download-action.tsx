import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ACTION_ICON_SIZE, ActionTile } from '@/components/ui/action-tile';
import { Icon } from '@/components/ui/icon';
import { ProgressRing } from '@/components/ui/progress-ring';
import { useDownloadActions } from '@/hooks/use-download-actions';
import { useDownload, useDownloadPercent } from '@/hooks/use-downloads';
import type { ClassItem } from '@/lib/api/generated';
import { isPending, type Download } from '@/lib/downloads/transitions';

type ProgressTileProps = { download: Download; onCancel: () => void };

function ProgressTile({ download, onCancel }: ProgressTileProps): ReactNode {
  const { t } = useTranslation();
  const percent = useDownloadPercent(download);
  const label =
    download.state === 'queued' ? t('downloads.queued') : t('downloads.downloading', { percent });
  return (
    <ActionTile
      label={label}
      aria-label={`${label}. ${t('common.cancel')}`}
      onPress={onCancel}
      graphic={
        <ProgressRing
          fraction={percent / 100}
          size={ACTION_ICON_SIZE}
          thickness={3}
          color="brandText"
          trackColor="outline"
        >
          <Icon name="stop" size={10} color="brandText" />
        </ProgressRing>
      }
    />
  );
}

/** The tile that starts, cancels, retries or deletes a class's download. */
export function DownloadAction({ classItem }: { classItem: ClassItem }): ReactNode {
  const { t } = useTranslation();
  const download = useDownload(classItem.id);
  const { downloadClass, deleteDownload } = useDownloadActions();

  if (download && isPending(download)) {
    return <ProgressTile download={download} onCancel={() => deleteDownload(download)} />;
  }
  if (download?.state === 'ready') {
    return (
      <ActionTile
        isActive
        icon="checkmark-circle"
        label={t('downloads.downloaded')}
        aria-label={`${t('downloads.downloaded')}. ${t('common.delete')}`}
        onPress={() => deleteDownload(download)}
      />
    );
  }
  return (
    <ActionTile
      icon={download ? 'refresh' : 'download-outline'}
      label={t(download ? 'downloads.downloadAgain' : 'downloads.download')}
      onPress={() => downloadClass(classItem)}
    />
  );
}
