import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { aspectRatios, radii, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

type Props = {
  cover: string;
  overline: string;
  title: string;
  /** The metadata line. */
  children: ReactNode;
  onPress: () => void;
};

/** The large first card of a list. Its text sits beside the cover on a wide screen. */
export function FeatureCard({ cover, overline, title, children, onPress }: Props): ReactNode {
  const { isWide } = useLayout();
  return (
    <Touchable onPress={onPress}>
      <Card style={[styles.card, isWide && styles.wideCard]}>
        <Artwork source={cover} style={[styles.cover, isWide && styles.wideCover]} />
        <Column gap="gapTight" justify="center" style={isWide ? styles.wideText : styles.text}>
          <Text variant="overline" color="brandText">
            {overline}
          </Text>
          <Text variant={isWide ? 'headline' : 'sectionTitle'}>{title}</Text>
          {children}
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.hero },
  cover: { aspectRatio: aspectRatios.cover },
  text: { padding: spacing.insetCard },
  wideCard: { flexDirection: 'row', alignItems: 'center' },
  wideCover: { width: '50%' },
  wideText: { flex: 1, padding: spacing.gapSection },
});
