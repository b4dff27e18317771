import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FavouriteRow } from '@/components/explore/favourite-row';
import { Banner } from '@/components/ui/banner';
import { PagedGrid } from '@/components/ui/paged-grid';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { StateMessage } from '@/components/ui/state-message';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useDownloadedClasses } from '@/hooks/use-downloads';
import { useFavouriteClasses } from '@/hooks/use-favourite-classes';
import { useIsOnline } from '@/hooks/use-is-online';

const MIN_ROW_WIDTH = 340;

export function FavouritesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const favourites = useFavouriteClasses();
  const downloadedIds = new Set(useDownloadedClasses().map(({ id }) => id));
  const count = favourites.length;

  const header = (
    <ScreenHeader
      title={t('explore.favourites.title')}
      subtitle={count > 0 ? t('common.classCount', { count }) : undefined}
      left={<BackButton />}
    />
  );
  const offlineBanner = (
    <View style={styles.banner}>
      <Banner tone="warning" icon="cloud-offline-outline" title={t('explore.favourites.offline')} />
    </View>
  );
  return (
    <Screen header={header}>
      <PagedGrid
        items={favourites}
        minTileWidth={MIN_ROW_WIDTH}
        header={!isOnline && count > 0 && offlineBanner}
        renderTile={(classItem) => (
          <FavouriteRow classItem={classItem} isDownloaded={downloadedIds.has(classItem.id)} />
        )}
        emptyState={
          <StateMessage
            icon="heart-outline"
            title={t('explore.favourites.emptyTitle')}
            message={t('explore.favourites.emptyMessage')}
            action={{
              label: t('explore.favourites.browse'),
              onPress: () => navigation.navigate('Explore', { screen: 'Home', pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.gapInline, paddingBottom: spacing.insetCard },
});
