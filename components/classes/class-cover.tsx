import type { ReactNode } from 'react';
import { StyleSheet, type ImageStyle, type StyleProp } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { disciplineArtwork } from '@/constants/artwork';
import { aspectRatios } from '@/constants/theme';
import type { ClassItem } from '@/lib/api/generated';

type Props = { classItem: ClassItem; isLarge?: boolean; style?: StyleProp<ImageStyle> };

export function ClassCover({ classItem, isLarge, style }: Props): ReactNode {
  return (
    <Artwork
      source={isLarge ? classItem.coverUrl : classItem.thumbnailUrl}
      fallback={disciplineArtwork[classItem.disciplineId]}
      style={[styles.cover, style]}
    />
  );
}

const styles = StyleSheet.create({ cover: { aspectRatio: aspectRatios.cover } });
