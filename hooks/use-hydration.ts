import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useMemberData, useQueueOperation } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-today';
import { showToast } from '@/lib/feedback/toast';
import { createUpdatedAt } from '@/lib/sync/operation-handler';
import { MAX_DAILY_WATER_ML, WATER_STEP_ML } from '@/lib/wellbeing/validation';

type Hydration = { amountMl: number; goalMl: number; addWater: () => void; undoWater: () => void };

export function useHydration(): Hydration {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const date = useToday();
  const entry = useMemberData((data) => data.hydration.find((item) => item.date === date));
  const goalMl = useMemberData((data) => data.profile.waterGoalMl);
  const queueOperation = useQueueOperation();
  const amountMl = entry?.amountMl ?? 0;

  function saveTotal(totalMl: number): void {
    if (totalMl > MAX_DAILY_WATER_ML) {
      showToast(t('wellbeing.waterLimit', { limit: formatNumber(MAX_DAILY_WATER_ML) }), 'error');
      return;
    }
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const updatedAt = createUpdatedAt(entry);
    queueOperation({ type: 'setHydration', entry: { date, amountMl: totalMl, updatedAt } });
  }

  return {
    amountMl,
    goalMl,
    addWater: () => saveTotal(amountMl + WATER_STEP_ML),
    undoWater: () => saveTotal(Math.max(0, amountMl - WATER_STEP_ML)),
  };
}
