import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeeklyMinutesChart } from '@/components/history/weekly-minutes-chart';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFormatter, useWeekStartsOn } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { listCompletedClasses, listWeeklyActivity, sumActivity } from '@/lib/history/activity';

export function WeeklyMinutesCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useAppNavigation();
  const logs = useMemberData((data) => data.workoutLogs);
  const classes = useMemberData((data) => data.classes);
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const weeks = listWeeklyActivity(listCompletedClasses(logs, classes), today, weekStartsOn);
  const { classCount, minutes } = sumActivity(weeks);
  return (
    <Card isPadded>
      <Column accessible>
        <Row wrap align="baseline" gap="gapInline">
          <Text variant="display">{formatNumber(minutes)}</Text>
          <Text variant="label" color="textSubtle">
            {t('history.minutes')}
          </Text>
        </Row>
        <Text variant="bodySmall" color="textSubtle">
          {t('history.recentClasses', { count: classCount, weekCount: weeks.length })}
        </Text>
      </Column>
      <WeeklyMinutesChart weeks={weeks} />
      {classCount === 0 && (
        <Button
          label={t('history.findClass')}
          size="small"
          onPress={() => navigation.navigate('Explore')}
        />
      )}
    </Card>
  );
}
