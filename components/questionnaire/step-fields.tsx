import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PreferredTimeField } from '@/components/plan/preferred-time-field';
import { TrainingDaysField } from '@/components/plan/training-days-field';
import { ChoiceList } from '@/components/questionnaire/choice-list';
import { DisciplineGrid } from '@/components/questionnaire/discipline-grid';
import { ReminderSwitch } from '@/components/reminders/reminder-switch';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Column } from '@/components/ui/stack';
import { LEVELS } from '@/lib/catalogue/options';
import { PLAN_WEEK_COUNT } from '@/lib/plan/scheduling';
import { GOALS, PLACE_PREFERENCES, type Answers, type Step } from '@/lib/questionnaire/validation';

const ICONS = {
  getStronger: 'barbell-outline',
  loseWeight: 'flame-outline',
  improveFitness: 'pulse-outline',
  improveFlexibility: 'body-outline',
  reduceStress: 'leaf-outline',
  beginner: 'footsteps-outline',
  intermediate: 'trending-up-outline',
  advanced: 'trophy-outline',
  home: 'home-outline',
  gym: 'barbell-outline',
  both: 'shuffle-outline',
} as const;

type Props = { control: Control<Answers> };

function GoalStep({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'goal' }).field;
  const choices = GOALS.map((goal) => ({
    value: goal,
    icon: ICONS[goal],
    title: t(`questionnaire.goals.${goal}`),
    description: t(`questionnaire.descriptions.${goal}`),
  }));
  return <ChoiceList choices={choices} value={value} onChange={onChange} />;
}

function LevelStep({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'level' }).field;
  const choices = LEVELS.map((level) => ({
    value: level,
    icon: ICONS[level],
    title: t(`classes.levels.${level}`),
    description: t(`questionnaire.descriptions.${level}`),
  }));
  return <ChoiceList choices={choices} value={value} onChange={onChange} />;
}

function DisciplinesStep({ control }: Props): ReactNode {
  const { value, onChange } = useController({ control, name: 'disciplines' }).field;
  return <DisciplineGrid value={value} onChange={onChange} />;
}

function PlaceStep({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'place' }).field;
  const choices = PLACE_PREFERENCES.map((place) => ({
    value: place,
    icon: ICONS[place],
    title: t(`questionnaire.places.${place}`),
    description: t(`questionnaire.descriptions.${place}`),
  }));
  return <ChoiceList choices={choices} value={value} onChange={onChange} />;
}

function ScheduleStep({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const { value: days, onChange: setDays } = useController({ control, name: 'trainingDays' }).field;
  const { value: time, onChange: setTime } = useController({
    control,
    name: 'preferredTime',
  }).field;
  return (
    <Column gap="gapStack">
      <TrainingDaysField
        value={days}
        onChange={setDays}
        detail={t('common.classCount', { count: days.length * PLAN_WEEK_COUNT })}
      />
      <Column>
        <SectionHeader title={t('plan.preferredTime')} />
        <PreferredTimeField value={time} onChange={setTime} />
      </Column>
      <Card>
        <ReminderSwitch time={time} />
      </Card>
    </Column>
  );
}

const STEP_COMPONENTS = {
  goal: GoalStep,
  level: LevelStep,
  disciplines: DisciplinesStep,
  place: PlaceStep,
  trainingDays: ScheduleStep,
};

export function StepFields({ step, control }: Props & { step: Step }): ReactNode {
  const StepComponent = STEP_COMPONENTS[step];
  return <StepComponent control={control} />;
}
