import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DisciplineDot } from '@/components/classes/discipline-dot';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing, type ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import type { SessionWithClass } from '@/hooks/use-plan';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import { isDeepEqual } from '@/lib/collections';
import type { DateKey } from '@/lib/dates/date-key';

const MAX_DISCIPLINE_DOTS = 3;

type Props = {
  date: DateKey;
  /** The sessions on `date`. */
  sessions: SessionWithClass[];
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: DateKey) => void;
};

/** A calendar day: filled when done, dotted when planned, struck through when skipped or missed. */
function BaseDayCell({ date, sessions, isToday, isSelected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { disciplines } = useTheme();
  const styles = useStyles();
  const { formatDateLabel } = useFormatter();

  const done = sessions.find(({ status }) => status === 'done');
  const pending = sessions.filter(({ status }) => status === 'pending');
  const isActive = done !== undefined || pending.length > 0;
  const isSkipped = sessions.length > 0 && !isActive;
  const isMonthStart = date.endsWith('-01');
  const descriptions = sessions.map(
    ({ classItem, status }) => `${classItem.title}, ${t(`plan.statuses.${status}`)}`,
  );

  function getTextColor(): ColorName {
    if (done) return 'white';
    if (isToday) return 'brandText';
    return isActive ? 'textStrong' : 'textSubtle';
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[formatDateLabel(date, 'full'), ...descriptions].join('. ')}
      onPress={() => onSelect(date)}
      style={[styles.target, isSelected && styles.selected]}
    >
      <View
        style={[
          styles.cell,
          isSkipped && styles.skipped,
          done && { backgroundColor: disciplines[done.classItem.disciplineId].completed },
        ]}
      >
        <Text
          variant={isMonthStart ? 'labelSmall' : 'labelMedium'}
          color={getTextColor()}
          isCentered
          maxFontSizeMultiplier={isMonthStart ? 1 : COMPACT_FONT_SCALE}
          style={[styles.number, isSkipped && styles.struckThrough]}
        >
          {formatDateLabel(date, isMonthStart && !done ? 'dayMonthShort' : 'day')}
        </Text>
        <Row gap="gapLine" style={styles.markers}>
          {done && <Icon name="checkmark-sharp" size={12} color="white" />}
          {pending
            .slice(0, MAX_DISCIPLINE_DOTS)
            .map(({ id, classItem }) =>
              done ? (
                <Icon key={id} name="ellipse" size={7} color="white" />
              ) : (
                <DisciplineDot key={id} discipline={classItem.disciplineId} size={6} />
              ),
            )}
        </Row>
      </View>
    </Touchable>
  );
}

// Every edit creates new session objects, so cells are compared by content.
export const DayCell = memo(BaseDayCell, isDeepEqual);

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    height: sizes.touchTarget + spacing.gapLine,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radii.control,
  },
  selected: { borderColor: colors.brandFill },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.thumbnail,
  },
  skipped: { backgroundColor: colors.controlBackground },
  number: { width: sizes.touchTarget },
  struckThrough: { textDecorationLine: 'line-through' },
  markers: { height: spacing.insetCard },
}));
