import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { welcomeArtwork } from '@/constants/artwork';
import { darkTheme, spacing } from '@/constants/theme';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { Wordmark } from '@/tv/components/ui/wordmark';
import { tvSizes } from '@/tv/constants';

const ARTWORK_WIDTH = 820;

type Props = { title: string; onBack: () => void; children: ReactNode };

/** Instructions on the left, and the brand's artwork on the right. */
export function SplitScreen({ title, onBack, children }: Props): ReactNode {
  return (
    <FocusScope keyHandlers={{ back: onBack }} style={styles.screen}>
      <Column flex style={styles.content}>
        <Wordmark />
        <Column flex justify="center" gap="gapTv">
          <Text role="heading" variant="tvHeadline">
            {title}
          </Text>
          {children}
        </Column>
      </Column>
      <Artwork source={welcomeArtwork} style={styles.artwork} />
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  screen: { flexDirection: 'row', backgroundColor: darkTheme.colors.screenBackground },
  content: { paddingHorizontal: spacing.insetTv, paddingBottom: spacing.insetTv },
  artwork: { width: ARTWORK_WIDTH, height: tvSizes.canvasHeight },
});
