import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WaterGoalDialog } from '@/components/wellbeing/water-goal-dialog';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useHydration } from '@/hooks/use-hydration';
import { useLayout } from '@/hooks/use-layout';
import { WATER_STEP_ML } from '@/lib/wellbeing/validation';

export function HydrationCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isNarrow } = useLayout();
  const { amountMl, goalMl, addWater, undoWater } = useHydration();
  const [isEditingGoal, setIsEditingGoal] = useState(false);
  const amount = formatNumber(amountMl);
  const goal = formatNumber(goalMl);
  return (
    <Card style={[styles.card, isNarrow ? styles.stacked : styles.inline]}>
      <Row gap="gapStack" flex={!isNarrow}>
        <ProgressRing
          fraction={amountMl / goalMl}
          size={56}
          thickness={8}
          color="hydrationFill"
          trackColor="hydrationTint"
        >
          <Icon
            name={amountMl >= goalMl ? 'checkmark-sharp' : 'water'}
            size={20}
            color="hydrationFill"
          />
        </ProgressRing>
        <Touchable
          aria-label={t('wellbeing.waterSummary', { amount, goal })}
          aria-live="polite"
          onPress={() => setIsEditingGoal(true)}
          style={styles.summary}
        >
          <Text variant="title">
            {amount}
            <Text
              variant="bodySmallStrong"
              color="textSubtle"
            >{` ${t('wellbeing.waterUnit')} `}</Text>
            <Icon name="create-outline" size={14} color="textSubtle" />
          </Text>
          <Text variant="bodySmall" color="textSubtle">
            {t('wellbeing.waterGoal', { goal })}
          </Text>
        </Touchable>
      </Row>
      <Row>
        {amountMl > 0 && (
          <IconButton
            icon="arrow-undo-outline"
            color="textSubtle"
            label={t('wellbeing.undoWater', { amount: WATER_STEP_ML })}
            onPress={undoWater}
          />
        )}
        <Button
          variant="hydration"
          size="small"
          label={t('wellbeing.addWater', { amount: WATER_STEP_ML })}
          onPress={addWater}
          style={isNarrow && styles.summary}
        />
      </Row>
      {isEditingGoal && <WaterGoalDialog goalMl={goalMl} onClose={() => setIsEditingGoal(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.gapStack },
  inline: { flexDirection: 'row' },
  stacked: { gap: spacing.gapStack },
  summary: { flex: 1 },
});
