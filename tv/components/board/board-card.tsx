import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { disciplineArtwork } from '@/constants/artwork';
import { ClassCard } from '@/tv/components/classes/class-card';
import { CoverCard, type CardProps } from '@/tv/components/classes/cover-card';
import { focusTab } from '@/tv/components/home/top-bar';
import type { BoardEntry } from '@/tv/hooks/use-board-rows';
import { useTvNavigation } from '@/tv/hooks/use-tv-navigation';

type Props = Omit<CardProps, 'onPress'> & { entry: BoardEntry };

export function BoardCard({ entry, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useTvNavigation();

  if (!('classItem' in entry)) {
    return (
      <CoverCard
        {...props}
        title={t('explore.favourites.browse')}
        subtitle={t('tv.board.browseHint')}
        renderCover={() => (
          <Artwork source={disciplineArtwork.stretching} style={StyleSheet.absoluteFill} />
        )}
        onPress={() => focusTab('Explore')}
      />
    );
  }

  const { classItem, sessionId, details, isPlayable, isDone } = entry;
  return (
    <ClassCard
      {...props}
      classItem={classItem}
      details={details}
      isPlayable={isPlayable}
      isDone={isDone}
      onPress={() =>
        isPlayable
          ? navigation.navigate('Player', { classItem, sessionId })
          : navigation.navigate('ClassDetail', { classItem })
      }
    />
  );
}
