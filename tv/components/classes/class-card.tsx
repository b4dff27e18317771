import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { ClassMetadata } from '@/components/classes/class-metadata';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useResumePosition } from '@/hooks/use-resume-position';
import type { ClassItem } from '@/lib/api/generated';
import { CoverCard, type CardProps } from '@/tv/components/classes/cover-card';
import { IconBadge } from '@/tv/components/ui/icon-badge';

const PROGRESS_HEIGHT = 10;

type Props = CardProps & {
  classItem: ClassItem;
  /** Shown after the discipline. The default is the duration. */
  details?: string[];
  /** Marks a card whose `onPress` starts playback. */
  isPlayable?: boolean;
  isDone?: boolean;
};

export function ClassCard({ classItem, details, isPlayable, isDone, ...props }: Props): ReactNode {
  const watchedFraction =
    useResumePosition(classItem.id) / (classItem.durationMin * secondsInMinute);
  return (
    <CoverCard
      {...props}
      title={classItem.title}
      subtitle={<ClassMetadata classItem={classItem} details={details} variant="tvMetadata" />}
      renderCover={(isFocused) => (
        <>
          <ClassCover classItem={classItem} />
          <Row align="flex-end" gap="insetCard" style={styles.overlay}>
            <View style={styles.progress}>
              {watchedFraction > 0 && (
                <ProgressBar fractions={[watchedFraction]} height={PROGRESS_HEIGHT} />
              )}
            </View>
            {isDone && (
              <IconBadge
                icon="checkmark-sharp"
                color="textOnWhite"
                background="statusSuccessText"
              />
            )}
            {isPlayable && isFocused && (
              <IconBadge icon="play" color="textOnWhite" background="white" />
            )}
          </Row>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0, padding: spacing.insetScreen },
  progress: { flex: 1 },
});
