import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgramStartSheet } from '@/components/programs/program-start-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useActivePlanGuard } from '@/hooks/use-active-plan-guard';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePlan } from '@/hooks/use-plan';
import type { ProgramDetail } from '@/lib/api/generated';
import { isProgramInPlan } from '@/lib/explore/programs';

export function AddProgramButton({ program }: { program: ProgramDetail }): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const isEntitled = useIsEntitled();
  const guardActivePlan = useActivePlanGuard();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Text variant="bodySmall" color="textSubtle" isCentered>
        {plan && isProgramInPlan(plan, program)
          ? t('programs.alreadyAdded')
          : t('programs.addHint', { count: program.sessions.length })}
      </Text>
      <Button
        icon={isEntitled ? 'add' : 'lock-closed'}
        label={t('programs.add')}
        disabled={program.sessions.length === 0}
        onPress={() => guardActivePlan(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && plan?.status === 'active' && (
        <ProgramStartSheet program={program} plan={plan} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
