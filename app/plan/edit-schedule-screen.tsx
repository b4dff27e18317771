import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PreferredTimeField } from '@/components/plan/preferred-time-field';
import { SchedulePreview } from '@/components/plan/schedule-preview';
import { TrainingDaysField } from '@/components/plan/training-days-field';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { FieldError } from '@/components/ui/text-field';
import { radii, spacing } from '@/constants/theme';
import { useQueueOperation } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useFormatter } from '@/hooks/use-formatter';
import { usePlan } from '@/hooks/use-plan';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Plan } from '@/lib/api/generated';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { scheduleSchema } from '@/lib/plan/validation';

function ScheduleForm({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const editPlan = usePlanEditor();
  const queueOperation = useQueueOperation();
  const [isPickingTime, setIsPickingTime] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(scheduleSchema),
    defaultValues: { trainingDays: plan.trainingDays, preferredTime: plan.preferredTime },
  });
  const { errors, isDirty } = useFormState({ control });
  const { value: trainingDays, onChange: setDays } = useController({
    control,
    name: 'trainingDays',
  }).field;
  const { value: preferredTime, onChange: setTime } = useController({
    control,
    name: 'preferredTime',
  }).field;

  const saveSchedule = handleSubmit((schedule) => {
    editPlan({ kind: 'reschedule', schedule });
    queueOperation({ type: 'updateProfile', changes: schedule });
    showToast(t('plan.scheduleSaved'));
    navigation.goBack();
  });

  async function closeForm(): Promise<void> {
    const isConfirmed =
      !isDirty ||
      (await requestConfirmation({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.keepEditing'),
        isDestructive: true,
      }));
    if (isConfirmed) navigation.goBack();
  }
  useBackHandler(isDirty, () => void closeForm());

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('plan.editSchedule')}
          left={
            <IconButton icon="close" label={t('common.close')} onPress={() => void closeForm()} />
          }
        />
      }
      footer={<Button label={t('plan.saveSchedule')} onPress={() => void saveSchedule()} />}
    >
      <ScreenScroll gap="insetScreen">
        <TrainingDaysField value={trainingDays} onChange={setDays} />
        <FieldError
          message={errors.trainingDays && t('questionnaire.steps.trainingDays.required')}
        />
        <RowGroup>
          <ListRow
            leading={<IconTile name="time-outline" />}
            title={t('plan.preferredTime')}
            trailing={
              <View style={styles.timeValue}>
                <Text variant="header">{formatTime(preferredTime)}</Text>
              </View>
            }
            onPress={() => setIsPickingTime(!isPickingTime)}
          />
          {isPickingTime && (
            <View style={styles.timeField}>
              <PreferredTimeField value={preferredTime} onChange={setTime} />
            </View>
          )}
          <ReminderSwitch time={preferredTime} />
        </RowGroup>
        {trainingDays.length > 0 && (
          <SchedulePreview plan={plan} schedule={{ trainingDays, preferredTime }} />
        )}
      </ScreenScroll>
    </Screen>
  );
}

export function EditScheduleScreen(): ReactNode {
  const plan = usePlan();
  return plan && <ScheduleForm plan={plan} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeValue: {
    paddingHorizontal: spacing.gapStack,
    paddingVertical: spacing.gapInline,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.controlBackground,
  },
  timeField: { padding: spacing.gapInline },
}));
