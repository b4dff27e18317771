import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { Artwork } from '@/components/ui/artwork';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { paywallArtwork } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { ClassSummary } from '@/tv/components/classes/class-summary';
import { Backdrop } from '@/tv/components/ui/backdrop';
import { tvSizes } from '@/tv/constants';
import type { BoardEntry } from '@/tv/hooks/use-board-rows';

const HERO_HEIGHT = 404;
const TEXT_WIDTH = 1180;
const BACKDROP_WIDTH = 1120;

/** Describes the card that has the focus. */
export function BoardHero({ entry }: { entry: BoardEntry }): ReactNode {
  const isClass = 'classItem' in entry;
  return (
    <>
      <Backdrop width={BACKDROP_WIDTH} style={styles.backdrop}>
        {isClass ? (
          <ClassCover classItem={entry.classItem} isLarge />
        ) : (
          <Artwork source={paywallArtwork} style={StyleSheet.absoluteFill} />
        )}
      </Backdrop>
      <Column justify="center" gap={isClass ? 'gapInline' : 'gapSection'} style={styles.texts}>
        {isClass ? (
          <>
            <Text variant="tvLabel" color="brandText">
              {entry.overline}
            </Text>
            <ClassSummary classItem={entry.classItem} titleLineCount={1} descriptionLineCount={2} />
          </>
        ) : (
          <>
            <Text role="heading" variant="tvHeadline">
              {entry.title}
            </Text>
            <Text variant="tvStep" style={styles.message}>
              {entry.message}
            </Text>
          </>
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { top: -tvSizes.topBar },
  texts: {
    width: TEXT_WIDTH,
    height: HERO_HEIGHT,
    marginLeft: spacing.insetTv,
    paddingBottom: spacing.gapSection,
  },
  message: { maxWidth: tvSizes.textMaxWidth },
});
