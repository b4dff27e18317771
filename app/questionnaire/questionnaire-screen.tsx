import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { StepFields } from '@/components/questionnaire/step-fields';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { CloseButton, ScreenHeader } from '@/components/ui/screen-header';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useMemberData } from '@/hooks/use-account';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePlanSessions } from '@/hooks/use-plan';
import { usePlanGeneration } from '@/hooks/use-plan-generation';
import { getErrorMessage } from '@/lib/api/errors';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { questionnaireSchema, STEPS, type Answers } from '@/lib/questionnaire/validation';

export function QuestionnaireScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const profile = useMemberData((data) => data.profile);
  const isEntitled = useIsEntitled();
  const hasPendingSessions = usePlanSessions().some(({ status }) => status === 'pending');
  const generation = usePlanGeneration();
  const [stepIndex, setStepIndex] = useState(0);
  const [wasStepSubmitted, setWasStepSubmitted] = useState(false);
  const { control, handleSubmit } = useForm<Answers>({
    resolver: zodResolver(questionnaireSchema),
    defaultValues: {
      goal: profile.goal ?? undefined,
      level: profile.level ?? undefined,
      disciplines: profile.disciplines,
      place: profile.place ?? undefined,
      trainingDays: profile.trainingDays,
      preferredTime: profile.preferredTime,
    },
  });

  const answers = useWatch({ control });
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;
  const isStepValid = questionnaireSchema.shape[step].safeParse(answers[step]).success;
  const chosenCount = step === 'disciplines' ? answers.disciplines?.length : 0;
  const continueLabel = chosenCount
    ? t('questionnaire.continueWith', { count: chosenCount })
    : t('questionnaire.continue');

  function openStep(index: number): void {
    if (generation.isPending) return;
    generation.reset();
    setWasStepSubmitted(false);
    setStepIndex(index);
  }
  useBackHandler(stepIndex > 0, () => openStep(stepIndex - 1));

  function showNewPlan(): void {
    const paywall = isEntitled ? [] : [{ name: 'Paywall' as const, params: { isPlanReady: true } }];
    navigation.reset({ index: paywall.length, routes: [{ name: 'Tabs' }, ...paywall] });
  }

  const submitAnswers = handleSubmit(async (values) => {
    const isConfirmed =
      !hasPendingSessions ||
      (await requestConfirmation({
        title: t('questionnaire.replaceTitle'),
        message: t('questionnaire.replaceMessage'),
        confirmLabel: t('questionnaire.replace'),
      }));
    if (isConfirmed) generation.mutate(values, { onSuccess: showNewPlan });
  });

  function submitStep(): void {
    if (!isStepValid) setWasStepSubmitted(true);
    else if (isLastStep) void submitAnswers();
    else openStep(stepIndex + 1);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('questionnaire.step', { number: stepIndex + 1, total: STEPS.length })}
          left={
            stepIndex === 0 ? (
              <CloseButton />
            ) : (
              <IconButton
                icon="chevron-back"
                label={t('common.back')}
                onPress={() => openStep(stepIndex - 1)}
              />
            )
          }
        />
      }
      footer={
        <>
          {wasStepSubmitted && !isStepValid && (
            <Banner tone="error" message={t(`questionnaire.steps.${step}.required`)} />
          )}
          {generation.error && <Banner tone="error" message={getErrorMessage(generation.error)} />}
          <Button
            label={isLastStep ? t('questionnaire.generate') : continueLabel}
            isLoading={generation.isPending}
            onPress={submitStep}
          />
        </>
      }
    >
      <ScreenScroll key={step} gap="insetScreen">
        <ProgressBar height={4} fractions={STEPS.map((_, index) => (index <= stepIndex ? 1 : 0))} />
        <Column gap="gapInline">
          <Text role="heading" variant="headline">
            {t(`questionnaire.steps.${step}.question`)}
          </Text>
          <Text>{t(`questionnaire.steps.${step}.hint`)}</Text>
        </Column>
        <StepFields step={step} control={control} />
      </ScreenScroll>
    </Screen>
  );
}
