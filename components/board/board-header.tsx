import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/ui/logo';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Tag } from '@/components/ui/tag';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { useWeekStreak } from '@/hooks/use-week-streak';

export function BoardHeader(): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const { isNarrow } = useLayout();
  const navigation = useAppNavigation();
  const today = useToday();
  const count = useWeekStreak().weekCount;
  return (
    <ScreenHeader
      title={t('common.tabs.Board')}
      subtitle={formatDateLabel(today, isNarrow ? 'short' : 'full')}
      left={
        <View style={styles.item}>
          <Logo />
        </View>
      }
      right={
        count > 0 && (
          <Touchable
            aria-label={t('board.streakLabel', { count })}
            onPress={() => navigation.navigate('History')}
            style={styles.item}
          >
            <Tag tone="brand" icon="flame" label={t('board.streak', { count })} />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.gapStack,
  },
});
