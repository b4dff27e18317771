import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClassCover } from '@/components/classes/class-cover';
import { NextSessionCard } from '@/components/player/next-session-card';
import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { MoodCard } from '@/components/wellbeing/mood-card';
import { disciplineArtwork } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useCompletionStats } from '@/hooks/use-completion-stats';
import { useFirstName } from '@/hooks/use-first-name';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { ClassItem } from '@/lib/api/generated';
import { closePlayer } from '@/lib/player/player-store';

const COVER_MIN_HEIGHT = 140;

function CompletionHeading({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useFirstName();
  return (
    <Column gap="gapTight">
      <Text role="heading" variant="headline" isCentered>
        {name ? t('player.summary.titleWithName', { name }) : t('player.summary.title')}
      </Text>
      <Row justify="center" gap="gapInline">
        <Icon name="checkmark-circle" size={20} color="statusSuccessText" />
        <Text style={styles.subtitle}>{t('player.summary.classDone', { title })}</Text>
      </Row>
    </Column>
  );
}

/** Covers the app after a finished class, with the plan's progress and a mood prompt. */
export function CompletionSummary({ classItem }: { classItem: ClassItem }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const { isLandscape: isSideBySide, screenInset, columnInset } = useLayout();
  const stats = useCompletionStats(classItem);
  useBackHandler(true, closePlayer);

  const paddingHorizontal = isSideBySide ? screenInset : columnInset;
  const cover = (
    <View style={styles.cover}>
      <Artwork
        source={classItem.coverUrl}
        fallback={disciplineArtwork[classItem.disciplineId]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[colors.sheetScrim, colors.transparent]}
        style={{ height: top * 2 }}
      />
    </View>
  );
  return (
    <View
      role="dialog"
      aria-label={t('player.classComplete')}
      style={[StyleSheet.absoluteFill, styles.screen]}
    >
      {isSideBySide ? (
        <Column flex justify="center" style={styles.sidePane}>
          <ClassCover isLarge classItem={classItem} style={styles.sideCover} />
        </Column>
      ) : (
        <StatusBar style="light" />
      )}
      <Column flex style={{ paddingBottom: bottom }}>
        <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
          {!isSideBySide && cover}
          <View style={[styles.content, !isSideBySide && styles.overCover, { paddingHorizontal }]}>
            <CompletionHeading title={classItem.title} />
            <StatRow stats={stats} />
            <MoodCard title={t('player.summary.moodTitle')} />
            <NextSessionCard />
          </View>
        </ScrollView>
        <Divider />
        <View style={[styles.footer, { paddingHorizontal }]}>
          <Button label={t('common.done')} onPress={closePlayer} />
        </View>
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flexDirection: 'row', backgroundColor: colors.screenBackground },
  scrollContent: { flexGrow: 1, justifyContent: 'center' },
  cover: { flex: 1, minHeight: COVER_MIN_HEIGHT },
  sidePane: { padding: spacing.insetTablet, backgroundColor: colors.brandTint },
  sideCover: { borderRadius: radii.hero },
  content: { gap: spacing.gapStack, paddingVertical: spacing.insetScreen },
  overCover: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screenBackground,
  },
  subtitle: { flexShrink: 1 },
  footer: { paddingVertical: spacing.gapStack },
}));
