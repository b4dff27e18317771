import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ClassCover } from '@/components/classes/class-cover';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, spacing } from '@/constants/theme';
import { useCompletionStats } from '@/hooks/use-completion-stats';
import { useFirstName } from '@/hooks/use-first-name';
import { usePlayback } from '@/hooks/use-playback-session';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { Backdrop } from '@/tv/components/ui/backdrop';
import { TvButton } from '@/tv/components/ui/tv-button';
import { TvStatRow } from '@/tv/components/ui/tv-stat-row';
import { tvSizes } from '@/tv/constants';

const BACKDROP_WIDTH = 1680;
const SECTION_GAP = 64;

export function ClassCompletion({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { classItem } = usePlayback().request;
  const name = useFirstName();
  const stats = useCompletionStats(classItem);
  return (
    <FocusScope keyHandlers={{ back: onClose, stop: onClose }} style={styles.screen}>
      <Backdrop width={BACKDROP_WIDTH} style={styles.backdrop}>
        <ClassCover classItem={classItem} isLarge />
      </Backdrop>
      <Column gap="insetCard" style={styles.texts}>
        <Text role="heading" variant="tvHeadline">
          {name ? t('player.summary.titleWithName', { name }) : t('player.summary.title')}
        </Text>
        <Row gap="insetCard">
          <Icon name="checkmark-circle" size={spacing.gapTv} color="statusSuccessText" />
          <Text variant="tvStep">{t('player.summary.classDone', { title: classItem.title })}</Text>
        </Row>
      </Column>
      <TvStatRow stats={stats} />
      <TvButton label={t('common.done')} onPress={onClose} />
    </FocusScope>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: SECTION_GAP,
    padding: spacing.insetTv,
    backgroundColor: darkTheme.colors.screenBackground,
  },
  backdrop: { right: -3 * spacing.insetTv },
  texts: { width: tvSizes.textMaxWidth },
});
