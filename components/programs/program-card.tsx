import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { disciplineArtwork } from '@/constants/artwork';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Program } from '@/lib/api/generated';

export const PROGRAM_CARD_SIZE = { width: 304, height: 158 };

type Props = { program: Program; style?: StyleProp<ViewStyle> };

export function ProgramCard({ program, style }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, title, disciplineId, place, weeks, sessionCount, coverUrl } = program;
  const { tint } = darkTheme.disciplines[disciplineId];
  return (
    <Touchable
      onPress={() => navigation.navigate('ProgramDetail', { programId: id })}
      style={[styles.card, { backgroundColor: tint }, style]}
    >
      <Artwork
        source={coverUrl}
        fallback={disciplineArtwork[disciplineId]}
        contentPosition="top"
        style={styles.cover}
      />
      <LinearGradient
        colors={[tint, `${tint}B3`, `${tint}00`]}
        locations={[0.26, 0.5, 0.7]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <Row>
        <Tag tone="overArtwork" label={t(`classes.places.${place}`)} />
      </Row>
      <Column gap="gapTight" style={styles.caption}>
        <Text variant="sectionTitle" color="white" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="bodySmall" color="white">
          {t('programs.weekCount', { count: weeks })}
          {' · '}
          {t('common.classCount', { count: sessionCount })}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PROGRAM_CARD_SIZE.height,
    justifyContent: 'space-between',
    gap: spacing.gapInline,
    padding: spacing.insetCard,
    overflow: 'hidden',
    borderRadius: radii.card,
  },
  // Covers have their subject in the centre, so the offset moves it clear of the caption.
  cover: { position: 'absolute', top: 0, bottom: 0, left: '18%', right: '-15%' },
  caption: { maxWidth: '58%' },
});
