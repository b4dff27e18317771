import { useEffect, useRef } from 'react';

import { useMemberData } from '@/hooks/use-account';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useToday } from '@/hooks/use-today';
import { advancePlan } from '@/lib/plan/scheduling';

/** Stores a carry-over or completion. Without an entitlement, `usePlan` only displays it. */
export function usePlanAdvancement(): void {
  const plan = useMemberData((data) => data.plan);
  const today = useToday();
  const isEntitled = useIsEntitled();
  const editPlan = usePlanEditor();
  const lastAttempt = useRef('');

  useEffect(() => {
    if (!plan || !isEntitled || advancePlan(plan, today) === plan) return;
    // One attempt per revision and day, so that an operation which the server refuses cannot loop.
    const attempt = `${plan.id}:${plan.revision}:${today}`;
    if (attempt !== lastAttempt.current) editPlan({ kind: 'advance' });
    lastAttempt.current = attempt;
  }, [plan, today, isEntitled, editPlan]);
}
