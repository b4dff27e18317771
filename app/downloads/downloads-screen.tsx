import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadRow } from '@/components/downloads/download-row';
import { StorageSummary } from '@/components/downloads/storage-summary';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { StateMessage } from '@/components/ui/state-message';
import { Text } from '@/components/ui/text';
import { useMemberState } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloads } from '@/hooks/use-downloads';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { isReady, sumBytes, type Download } from '@/lib/downloads/transitions';
import { selectPlaybackAccess } from '@/lib/player/source-loader';

function AccessNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [openedAt] = useState(Date.now);
  const access = useMemberState((state) => selectPlaybackAccess(state, openedAt));
  if (access === 'granted') return null;
  return (
    <Column gap="gapInline">
      <Banner tone="warning" icon="lock-closed" message={t(`downloads.${access}`)} />
      {access === 'subscriptionRequired' && (
        <Button label={t('player.seeMemberships')} onPress={() => navigation.navigate('Paywall')} />
      )}
    </Column>
  );
}

function DownloadGroup({ title, downloads }: { title: string; downloads: Download[] }): ReactNode {
  if (downloads.length === 0) return null;
  return (
    <Column gap="gapInline">
      <Text role="heading" variant="overline" color="textSubtle">
        {title}
      </Text>
      <RowGroup>
        {downloads.map((download) => (
          <DownloadRow key={download.classId} download={download} />
        ))}
      </RowGroup>
    </Column>
  );
}

function EmptyDownloads(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return useIsEntitled() ? (
    <StateMessage
      icon="download-outline"
      title={t('downloads.emptyTitle')}
      message={t('downloads.emptyMessage')}
      action={{
        label: t('downloads.findClass'),
        onPress: () => navigation.navigate('Explore', { screen: 'Home', pop: true }),
      }}
    />
  ) : (
    <StateMessage
      icon="lock-closed-outline"
      title={t('downloads.lockedTitle')}
      message={t('downloads.lockedMessage')}
      action={{ label: t('player.seeMemberships'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

export function DownloadsScreen(): ReactNode {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  const downloads = useDownloads();
  const ready = downloads.filter(isReady);
  const unfinished = downloads.filter((download) => !isReady(download));
  return (
    <Screen header={<ScreenHeader title={t('downloads.title')} left={<BackButton />} />}>
      <ScreenScroll gap="insetScreen">
        {downloads.length === 0 ? (
          <EmptyDownloads />
        ) : (
          <>
            <AccessNotice />
            <StorageSummary usedBytes={sumBytes(ready)} />
            <DownloadGroup title={t('downloads.notReady')} downloads={unfinished} />
            <DownloadGroup
              title={t(isEntitled ? 'downloads.ready' : 'downloads.onDevice')}
              downloads={ready}
            />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
