import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClassBrowser } from '@/components/explore/class-browser';
import { SwapSheet } from '@/components/explore/swap-sheet';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadedClasses } from '@/hooks/use-downloads';
import { useFavouriteClasses } from '@/hooks/use-favourite-classes';
import { usePlanSessions } from '@/hooks/use-plan';
import type { ClassItem } from '@/lib/api/generated';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ClassPickerScreen({ route }: ScreenProps<'ClassPicker'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const downloads = useDownloadedClasses();
  const favourites = useFavouriteClasses();
  const session = usePlanSessions().find(({ id }) => id === route.params.sessionId);
  const [replacement, setReplacement] = useState<ClassItem | null>(null);

  const header = (
    <ScreenHeader
      title={t('plan.actions.swap')}
      subtitle={session && t('explore.picker.replacing', { title: session.classItem.title })}
      left={<CloseButton />}
    />
  );
  if (session?.status !== 'pending') {
    return (
      <Screen header={header}>
        <ScreenScroll>
          <StateMessage
            icon="calendar-outline"
            title={t('explore.picker.unavailableTitle')}
            message={t('explore.picker.unavailableMessage')}
            action={{ label: t('common.back'), onPress: navigation.goBack }}
          />
        </ScreenScroll>
      </Screen>
    );
  }

  const downloadedIds = new Set(downloads.map(({ id }) => id));
  return (
    <Screen header={header}>
      <ClassBrowser
        offlineClasses={[...downloads, ...favourites.filter(({ id }) => !downloadedIds.has(id))]}
        offlineText={t('explore.picker.offline', { returnObjects: true })}
        onSelect={setReplacement}
      />
      {replacement && (
        <SwapSheet
          session={session}
          replacement={replacement}
          onClose={() => setReplacement(null)}
        />
      )}
    </Screen>
  );
}
