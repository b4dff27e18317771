import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassBrowser } from '@/components/explore/class-browser';
import { CAROUSEL_CLASS_COUNT, ClassCarousel } from '@/components/explore/class-carousel';
import { ProgramCarousel } from '@/components/programs/program-carousel';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useClassList } from '@/hooks/use-catalogue';
import { useDownloadedClasses } from '@/hooks/use-downloads';
import { useToday } from '@/hooks/use-today';
import { getNewClassCutoff } from '@/lib/explore/filters';

export function ExploreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const downloadedClasses = useDownloadedClasses();
  const publishedAfter = getNewClassCutoff(useToday());
  const { data: newClasses } = useClassList({ publishedAfter });
  const openDownloads = (): void => navigation.navigate('Downloads');

  const header = (
    <ScreenHeader
      title={t('common.tabs.Explore')}
      left={
        <IconButton
          icon="heart-outline"
          label={t('explore.favourites.title')}
          onPress={() => navigation.navigate('Favourites')}
        />
      }
      right={
        <IconButton
          icon="download-outline"
          label={t('explore.downloads')}
          onPress={openDownloads}
        />
      }
    />
  );
  return (
    <Screen header={header}>
      <ClassBrowser
        highlights={
          <Column gap="gapTight" style={styles.highlights}>
            <ProgramCarousel />
            <ClassCarousel title={t('explore.newThisWeek')} publishedAfter={publishedAfter} />
          </Column>
        }
        highlightedClasses={newClasses?.slice(0, CAROUSEL_CLASS_COUNT)}
        offlineClasses={downloadedClasses}
        offlineText={t('explore.offline', { returnObjects: true })}
        errorAction={{ label: t('explore.goToDownloads'), onPress: openDownloads }}
        onSelect={({ id }) => navigation.navigate('ClassDetail', { classId: id })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ highlights: { marginBottom: spacing.gapTight } });
