import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Column } from '@/components/ui/stack';
import { TextField } from '@/components/ui/text-field';
import { useQueueOperation } from '@/hooks/use-account';
import { useFormatter } from '@/hooks/use-formatter';
import { MAX_WATER_GOAL_ML, MIN_WATER_GOAL_ML, waterGoalSchema } from '@/lib/wellbeing/validation';

export function WaterGoalDialog({
  goalMl,
  onClose,
}: {
  goalMl: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const queueOperation = useQueueOperation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(waterGoalSchema),
    defaultValues: { goalMl: String(goalMl) },
  });
  const bounds = { min: formatNumber(MIN_WATER_GOAL_ML), max: formatNumber(MAX_WATER_GOAL_ML) };

  const saveGoal = handleSubmit((values) => {
    queueOperation({ type: 'updateProfile', changes: { waterGoalMl: values.goalMl } });
    onClose();
  });

  return (
    <Dialog title={t('wellbeing.goalTitle')} onDismiss={onClose}>
      <Controller
        control={control}
        name="goalMl"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <TextField
            label={t('wellbeing.goalLabel')}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={() => void saveGoal()}
            error={error && t('wellbeing.goalRange', bounds)}
            inputMode="numeric"
            autoFocus
            selectTextOnFocus
          />
        )}
      />
      <Column gap="gapInline">
        <Button label={t('common.save')} onPress={() => void saveGoal()} />
        <Button label={t('common.cancel')} variant="neutral" onPress={onClose} />
      </Column>
    </Dialog>
  );
}
