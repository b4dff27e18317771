import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { ClassMetadata } from '@/components/classes/class-metadata';
import { Column } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { useResumePosition } from '@/hooks/use-resume-position';
import { formatDuration } from '@/lib/dates/duration';
import type { PlaybackRequest } from '@/lib/player/playback-source';
import { ChapterTiles } from '@/tv/components/classes/chapter-tiles';
import { ClassSummary } from '@/tv/components/classes/class-summary';
import { FavouriteButton } from '@/tv/components/classes/favourite-button';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { Backdrop } from '@/tv/components/ui/backdrop';
import { TvButton } from '@/tv/components/ui/tv-button';
import { tvSizes } from '@/tv/constants';
import type { TvScreenProps } from '@/tv/lib/routes';

const BACKDROP_WIDTH = 1280;
const CHAPTERS_HEIGHT = 230;

export function ClassDetailScreen({ route, navigation }: TvScreenProps<'ClassDetail'>): ReactNode {
  const { t } = useTranslation();
  const { classItem } = route.params;
  const isFocused = useIsFocused();
  const isEntitled = useIsEntitled();
  const resumeSeconds = useResumePosition(classItem.id);
  const canResume = isEntitled && resumeSeconds > 0;

  function playClass(options?: Omit<PlaybackRequest, 'classItem'>): void {
    navigation.navigate('Player', { classItem, ...options });
  }

  return (
    <FocusScope
      isCovered={!isFocused}
      keyHandlers={{ back: navigation.goBack, play: playClass, playPause: playClass }}
      style={styles.screen}
    >
      <Backdrop width={BACKDROP_WIDTH}>
        <ClassCover classItem={classItem} isLarge />
      </Backdrop>
      <Column flex justify="center" gap="gapSection">
        <Column gap="gapInline" style={styles.summary}>
          <ClassMetadata
            classItem={classItem}
            details={[
              t(`classes.levels.${classItem.level}`),
              t(`classes.places.${classItem.place}`),
            ]}
            variant="tvBody"
          />
          <ClassSummary classItem={classItem} titleLineCount={2} descriptionLineCount={3} />
        </Column>
        <FocusGroup style={styles.actions}>
          <TvButton
            icon={isEntitled ? 'play' : 'lock-closed'}
            label={
              canResume
                ? t('explore.detail.resume', { time: formatDuration(resumeSeconds) })
                : t('explore.detail.play')
            }
            onPress={playClass}
          />
          {canResume && (
            <TvButton
              icon="play-skip-back"
              label={t('tv.classDetail.restart')}
              onPress={() => playClass({ startSeconds: 0 })}
            />
          )}
          {!isEntitled && (
            <TvButton
              icon="play"
              label={t('explore.detail.preview')}
              onPress={() => playClass({ isPreview: true })}
            />
          )}
          <FavouriteButton classItem={classItem} />
        </FocusGroup>
      </Column>
      <View style={styles.chapters}>
        <ChapterTiles
          classId={classItem.id}
          onPlay={(startSeconds) => playClass({ startSeconds })}
        />
      </View>
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  screen: { padding: spacing.insetTv },
  summary: { width: tvSizes.textMaxWidth },
  actions: { flexDirection: 'row', gap: spacing.gapSection },
  chapters: { height: CHAPTERS_HEIGHT },
});
