import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { Column } from '@/components/ui/stack';
import { aspectRatios } from '@/constants/theme';

type Props = {
  /** By default, tiles in a row share its width. */
  width?: number;
  aspectRatio?: number;
};

export function TileSkeleton({ width, aspectRatio = aspectRatios.cover }: Props): ReactNode {
  return (
    <Column flex={width === undefined} gap="gapInline" style={{ width }}>
      <Skeleton style={{ aspectRatio }} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.metadata} />
    </Column>
  );
}

const styles = StyleSheet.create({ title: { width: '80%' }, metadata: { width: '50%' } });
