import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { disciplineArtwork } from '@/constants/artwork';
import { aspectRatios, spacing } from '@/constants/theme';
import { useDownloadedClasses } from '@/hooks/use-downloads';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePlayClass } from '@/hooks/use-play-class';
import { listClassesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

const STRETCH_DURATION_MIN = 15;

/** Offers a downloaded stretching class if there is one, and otherwise a short one to stream. */
function StretchButton(): ReactNode {
  const { t } = useTranslation();
  const { playClass } = usePlayClass();
  const isOnline = useIsOnline();
  const downloaded = useDownloadedClasses().find(
    ({ disciplineId }) => disciplineId === 'stretching',
  );
  const suggestions = useQuery({
    ...listClassesOptions({
      query: {
        discipline: ['stretching'],
        intensity: [1],
        place: ['home'],
        maxDuration: STRETCH_DURATION_MIN,
        limit: 1,
      },
    }),
    enabled: isOnline && !downloaded,
  });
  const classItem = downloaded ?? (isOnline ? suggestions.data?.items[0] : undefined);
  if (!classItem && !suggestions.isLoading) return null;
  const minutes = classItem?.durationMin ?? STRETCH_DURATION_MIN;
  return (
    <Button
      variant="tonal"
      size="small"
      icon="play"
      label={t(downloaded ? 'board.playDownloadedStretch' : 'board.playStretch', { minutes })}
      isLoading={!classItem}
      onPress={() => classItem && playClass(classItem)}
      style={styles.action}
    />
  );
}

type Props = { message: string; isToday: boolean; footer?: ReactNode };

export function RestDayCard({ message, isToday, footer }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Artwork source={disciplineArtwork.stretching} style={styles.artwork} />
      <Column gap="gapTight" style={styles.content}>
        <Text role="heading" variant="title">
          {t('plan.restDay')}
        </Text>
        <Text>{message}</Text>
        {isToday && <StretchButton />}
      </Column>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  artwork: { aspectRatio: aspectRatios.cover },
  content: { padding: spacing.insetCard },
  action: { marginTop: spacing.gapInline },
});
