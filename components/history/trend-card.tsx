import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { ChartLabel } from '@/components/history/chart-label';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { Trend } from '@/lib/history/trends';

export const TREND_CHART_HEIGHT = 44;

/** Converts a position or width in days to a percentage of the chart's width. */
export function toWidthPercentage(dayCount: number): string {
  return `${(dayCount / daysInWeek) * 100}%`;
}

type Props = {
  title: string;
  /** Null if none of `days` has an entry. */
  summary: string | null;
  days: Trend['days'];
  /** Describes one day's value to a screen reader. */
  describeValue: (value: number) => string;
  /** The chart's SVG elements. */
  children: ReactNode;
};

export function TrendCard({ title, summary, days, describeValue, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateLabel } = useFormatter();
  const headline = summary ?? t('history.nothingLogged');
  const descriptions = days.flatMap(({ date, value }) =>
    value === null ? [] : `${formatDateLabel(date, 'weekday')}: ${describeValue(value)}`,
  );
  return (
    <Card
      accessible
      role="img"
      aria-label={[title, headline, ...descriptions].join('. ')}
      style={styles.card}
    >
      <Column style={styles.heading}>
        <Text variant="bodySmall" color="textSubtle">
          {title}
        </Text>
        <Text variant="header">{headline}</Text>
        {summary === null && <Text variant="bodySmall">{t('history.logHint')}</Text>}
      </Column>
      <Svg width="100%" height={TREND_CHART_HEIGHT}>
        {children}
      </Svg>
      <Row>
        {days.map(({ date }) => (
          <Column key={date} flex>
            <ChartLabel>{formatDateLabel(date, 'weekdayNarrow')}</ChartLabel>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.gapTight, padding: spacing.gapStack },
  heading: { flexGrow: 1, paddingBottom: spacing.gapTight },
});
