import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Rect } from 'react-native-svg';

import { ChartLabel } from '@/components/history/chart-label';
import { Column, Row } from '@/components/ui/stack';
import { radii } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useLayout } from '@/hooks/use-layout';
import { useTheme } from '@/hooks/use-theme';
import type { WeekActivity } from '@/lib/history/activity';

const MAX_BAR_HEIGHT = { phone: 110, tablet: 220 };
const MIN_BAR_HEIGHT = 2;
const STROKE_WIDTH = 2;

type BarProps = { minutes: number; height: number; isCurrentWeek: boolean };

/** The current week is outlined, because its total is not final. */
function WeekBar({ minutes, height, isCurrentWeek }: BarProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const color = minutes > 0 ? colors.brandFill : colors.divider;
  return (
    <Column flex gap="gapLine">
      <ChartLabel color={isCurrentWeek ? 'brandText' : 'textSubtle'}>
        {formatNumber(minutes)}
      </ChartLabel>
      <Svg width="100%" height={height + STROKE_WIDTH}>
        <Rect
          x="20%"
          y={STROKE_WIDTH / 2}
          width="60%"
          height={height}
          rx={Math.min(radii.checkbox, height / 2)}
          fill={isCurrentWeek ? colors.brandTint : color}
          stroke={color}
          strokeWidth={STROKE_WIDTH}
        />
      </Svg>
    </Column>
  );
}

export function WeeklyMinutesChart({ weeks }: { weeks: WeekActivity[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const maxBarHeight = MAX_BAR_HEIGHT[useLayout().isWide ? 'tablet' : 'phone'];
  const maxMinutes = Math.max(1, ...weeks.map(({ minutes }) => minutes));
  const months = weeks.map(({ startDate }) => formatDate(startDate, 'monthShort'));
  const descriptions = weeks.map(({ startDate, minutes }) =>
    t('history.weekDescription', { date: formatDate(startDate, 'dayMonth'), minutes }),
  );
  return (
    <Column accessible role="img" aria-label={descriptions.join('. ')} gap="gapTight">
      <Row align="flex-end">
        {weeks.map(({ startDate, minutes }, index) => (
          <WeekBar
            key={startDate}
            minutes={minutes}
            height={Math.max(MIN_BAR_HEIGHT, (minutes / maxMinutes) * maxBarHeight)}
            isCurrentWeek={index === weeks.length - 1}
          />
        ))}
      </Row>
      <Row align="flex-start">
        {weeks.map(({ startDate }, index) => (
          <Column key={startDate} flex>
            <ChartLabel>{formatDate(startDate, 'day')}</ChartLabel>
            {months[index] !== months[index - 1] && (
              <ChartLabel color="textStrong">{formatDate(startDate, 'monthShort')}</ChartLabel>
            )}
          </Column>
        ))}
      </Row>
    </Column>
  );
}
