import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Rect } from 'react-native-svg';

import { toWidthPercentage, TREND_CHART_HEIGHT, TrendCard } from '@/components/history/trend-card';
import { useMemberData } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { getWaterTrend } from '@/lib/history/trends';

const BAR_WIDTH_IN_DAYS = 0.6;
const BAR_RADIUS = 4;

/** A full bar equals `waterGoalMl`. */
export function WaterTrendCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const entries = useMemberData((data) => data.hydration);
  const goalMl = useMemberData((data) => data.profile.waterGoalMl);
  const { days, average } = getWaterTrend(entries, useToday());
  const litres = Math.round((average ?? 0) / 100) / 10;
  return (
    <TrendCard
      title={t('history.waterTitle')}
      summary={
        average ? t('history.litresPerDay', { count: litres, litres: formatNumber(litres) }) : null
      }
      days={days}
      describeValue={(amountMl) => t('history.waterAmount', { amount: formatNumber(amountMl) })}
    >
      {days.map(({ date, value }, index) => {
        const height = Math.min(1, (value ?? 0) / goalMl) * TREND_CHART_HEIGHT;
        const bar = {
          x: toWidthPercentage(index + (1 - BAR_WIDTH_IN_DAYS) / 2),
          width: toWidthPercentage(BAR_WIDTH_IN_DAYS),
          rx: BAR_RADIUS,
        };
        return (
          <G key={date}>
            <Rect {...bar} height={TREND_CHART_HEIGHT} fill={colors.hydrationTint} />
            <Rect
              {...bar}
              y={TREND_CHART_HEIGHT - height}
              height={height}
              fill={colors.hydrationFill}
            />
          </G>
        );
      })}
    </TrendCard>
  );
}
