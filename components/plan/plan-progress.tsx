import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';
import type { PlanProgress } from '@/lib/plan/progress';

type Props = { progress: PlanProgress };

export function PlanProgressHeading({
  progress,
  variant,
}: Props & { variant: TextVariant }): ReactNode {
  const { t } = useTranslation();
  const { weekNumber, weekCount, doneCount, sessionCount } = progress;
  return (
    <Row wrap justify="space-between">
      <Text variant={variant}>{t('plan.weekOf', { weekNumber, weekCount })}</Text>
      <Text variant="bodySmall" color="textSubtle">
        <Text variant="bodySmallStrong">{doneCount}</Text>
        {` ${t('plan.ofClassesDone', { count: sessionCount })}`}
      </Text>
    </Row>
  );
}

export function PlanProgressSummary({ progress }: Props): ReactNode {
  return (
    <Column accessible gap="gapInline">
      <PlanProgressHeading progress={progress} variant="labelMedium" />
      <ProgressBar fractions={progress.weekFractions} />
    </Column>
  );
}
