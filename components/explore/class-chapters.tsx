import { secondsInMinute } from 'date-fns/constants';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import type { Chapter } from '@/lib/api/generated';
import { formatDuration } from '@/lib/dates/duration';
import { getChapterMinutes, listChapterRanges } from '@/lib/player/chapters';

type Props = { chapters: Chapter[]; durationMin: number; onPlay: (startSeconds: number) => void };

export function ClassChapters({ chapters, durationMin, onPlay }: Props): ReactNode {
  const { t } = useTranslation();
  const ranges = listChapterRanges(chapters, durationMin * secondsInMinute);
  if (ranges.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title={t('explore.detail.chapters')}
        detail={t('explore.detail.chapterCount', { count: ranges.length })}
      />
      {ranges.map((range, index) => {
        const { title, startSeconds } = range;
        const time = formatDuration(startSeconds);
        return (
          <Fragment key={startSeconds}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={t('explore.detail.playChapter', { time, title })}
              onPress={() => onPlay(startSeconds)}
              style={styles.row}
            >
              <Text variant="labelMedium" color="brandText" style={styles.time}>
                {time}
              </Text>
              <Text color="textStrong" style={styles.title}>
                {title}
              </Text>
              <Text variant="bodySmall" color="textSubtle">
                {t('common.minutes', { count: getChapterMinutes(range) })}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    paddingVertical: spacing.gapStack,
  },
  time: { fontVariant: ['tabular-nums'] },
  title: { flex: 1 },
});
