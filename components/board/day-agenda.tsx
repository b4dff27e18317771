import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RestDayCard } from '@/components/board/rest-day-card';
import { PlannedClassCard } from '@/components/board/planned-class-card';
import { Banner } from '@/components/ui/banner';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlanSessions } from '@/hooks/use-plan';
import { createThemedStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { addDaysToKey, type DateKey } from '@/lib/dates/date-key';

type Props = {
  date: DateKey;
  /** Shown at the bottom of the last card. */
  summary?: ReactNode;
};

export function DayAgenda({ date, summary }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const today = useToday();
  const sessions = usePlanSessions();

  const daySessions = sessions.filter(({ scheduledDate }) => scheduledDate === date);
  const pending = daySessions.filter(({ status }) => status === 'pending');
  const visibleSessions = [...pending, ...daySessions.filter(({ status }) => status === 'done')];
  const footer = summary && <View style={styles.footer}>{summary}</View>;

  function describeNextClass(): string {
    const next = sessions.find(
      ({ status, scheduledDate }) => status === 'pending' && scheduledDate > date,
    );
    if (!next || date < today) return '';
    return next.scheduledDate === addDaysToKey(today, 1)
      ? t('board.nextClassTomorrow')
      : t('board.nextClassOn', { date: formatDate(next.scheduledDate, 'full') });
  }

  if (visibleSessions.length === 0) {
    return (
      <RestDayCard
        message={`${t('board.takeItEasy')} ${describeNextClass()}`}
        isToday={date === today}
        footer={footer}
      />
    );
  }
  return (
    <>
      {date === today && pending.length === 0 && (
        <Banner tone="success" title={t('board.doneForToday')} message={describeNextClass()} />
      )}
      {visibleSessions.map((session, index) => (
        <PlannedClassCard
          key={session.id}
          session={session}
          footer={index === visibleSessions.length - 1 && footer}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: spacing.insetCard,
    paddingVertical: spacing.gapStack,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.panelBackground,
  },
}));
