import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimeText } from '@/components/player/time-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { usePlayback, usePlaybackState } from '@/hooks/use-playback-session';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatDuration } from '@/lib/dates/duration';
import { findChapterIndex, getChapterMinutes } from '@/lib/player/chapters';

function ChapterTimeLeft({ endSeconds }: { endSeconds: number }): ReactNode {
  const { t } = useTranslation();
  const time = usePlaybackState(({ positionSeconds }) =>
    formatDuration(endSeconds - Math.floor(positionSeconds)),
  );
  return <TimeText color="brandText">{t('player.timeLeft', { time })}</TimeText>;
}

export function ChapterList({ onSelect }: { onSelect?: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { seekTo } = usePlayback();
  const chapters = usePlaybackState((state) => state.chapters);
  const currentIndex = usePlaybackState((state) =>
    findChapterIndex(state.chapters, state.positionSeconds),
  );
  if (chapters.length === 0) return null;
  return (
    <Card style={styles.card}>
      {chapters.map((chapter, index) => {
        const { title, startSeconds, endSeconds } = chapter;
        const isCurrent = index === currentIndex;
        const isPast = index < currentIndex;
        return (
          <Touchable
            key={index}
            onPress={() => {
              seekTo(startSeconds);
              onSelect?.();
            }}
            style={[styles.row, isCurrent && styles.currentRow]}
          >
            <View style={styles.marker}>
              {isPast && <Icon name="checkmark-circle" size={20} color="textSubtle" />}
              {isCurrent && <Icon name="stats-chart" size={16} color="brandText" />}
              {index > currentIndex && <TimeText variant="labelMedium">{index + 1}</TimeText>}
            </View>
            <Text
              variant={isCurrent ? 'label' : 'paragraph'}
              color={isPast ? 'textSubtle' : 'textStrong'}
              style={styles.title}
            >
              {title}
            </Text>
            {isCurrent ? (
              <ChapterTimeLeft endSeconds={endSeconds} />
            ) : (
              <TimeText>{t('common.minutes', { count: getChapterMinutes(chapter) })}</TimeText>
            )}
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.gapInline },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    paddingHorizontal: spacing.gapStack,
    paddingVertical: spacing.gapTight,
    borderRadius: radii.control,
  },
  currentRow: { backgroundColor: colors.brandTint },
  marker: { minWidth: spacing.insetScreen, alignItems: 'center' },
  title: { flex: 1 },
}));
