import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Line } from 'react-native-svg';

import { toWidthPercentage, TREND_CHART_HEIGHT, TrendCard } from '@/components/history/trend-card';
import { useMemberData } from '@/hooks/use-account';
import { useTheme } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { getMoodTrend } from '@/lib/history/trends';
import { MOODS } from '@/lib/wellbeing/validation';

const POINT_RADIUS = 3.5;
const STROKE_WIDTH = 2;
const POINT_INSET = POINT_RADIUS + STROKE_WIDTH;
const SCORE_STEP = (TREND_CHART_HEIGHT - 2 * POINT_INSET) / (MOODS.length - 1);

function getMoodName(value: number): (typeof MOODS)[number]['name'] {
  return MOODS.find(({ score }) => score === Math.round(value))?.name ?? 'okay';
}

export function MoodTrendCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = useMemberData((data) => data.mood);
  const today = useToday();
  const { days, average } = getMoodTrend(entries, today);
  const columns = days.map((day, index) => ({ ...day, x: toWidthPercentage(index + 0.5) }));
  const points = columns.flatMap(({ date, x, value }) =>
    value === null ? [] : { date, x, y: POINT_INSET + (MOODS.length - value) * SCORE_STEP },
  );
  const stroke = { stroke: colors.brandText, strokeWidth: STROKE_WIDTH };
  return (
    <TrendCard
      title={t('history.moodTitle')}
      summary={average ? t(`history.moods.${getMoodName(average)}`) : null}
      days={days}
      describeValue={(score) => t(`wellbeing.moods.${getMoodName(score)}`)}
    >
      {points.length === 0 &&
        columns.map(({ date, x }) => (
          <Circle key={date} cx={x} cy="50%" r={POINT_RADIUS} fill={colors.divider} />
        ))}
      {points.map(({ date, x, y }, index) => {
        const next = points[index + 1];
        return next && <Line key={date} x1={x} y1={y} x2={next.x} y2={next.y} {...stroke} />;
      })}
      {points.map(({ date, x, y }) => (
        <Circle
          key={date}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={date === today ? colors.brandText : colors.cardBackground}
          {...stroke}
        />
      ))}
    </TrendCard>
  );
}
