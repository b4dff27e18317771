import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { radii, sizes } from '@/constants/theme';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePlayClass } from '@/hooks/use-play-class';
import { useResumePosition } from '@/hooks/use-resume-position';
import type { ClassItem } from '@/lib/api/generated';
import { formatDuration } from '@/lib/dates/duration';

type Props = { classItem: ClassItem; sessionId?: string };

export function PlayButtons({ classItem, sessionId }: Props): ReactNode {
  const { t } = useTranslation();
  const { playClass, playPreview } = usePlayClass();
  const isEntitled = useIsEntitled();
  const resumeSeconds = useResumePosition(classItem.id);
  const canResume = isEntitled && resumeSeconds > 0;
  return (
    <Row wrap gap="gapInline">
      {!isEntitled && (
        <Button
          variant="tonal"
          label={t('explore.detail.preview')}
          onPress={() => playPreview(classItem)}
          style={styles.button}
        />
      )}
      {canResume && (
        <IconButton
          icon="play-skip-back"
          variant="neutral"
          size={sizes.buttonLarge}
          label={t('explore.detail.restart')}
          onPress={() => playClass(classItem, { sessionId, startSeconds: 0 })}
          style={styles.restart}
        />
      )}
      <Button
        icon={isEntitled ? 'play' : 'lock-closed'}
        label={
          canResume
            ? t('explore.detail.resume', { time: formatDuration(resumeSeconds) })
            : t('explore.detail.play')
        }
        onPress={() => playClass(classItem, { sessionId })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
  restart: { borderRadius: radii.button },
});
