import { useEffect, useRef } from 'react';

import { useMemberData } from '@/hooks/use-account';
import { useIsEntitled } from '@/hooks/use-entitlement';
import { usePlanEditor } from '@/hooks/use-plan-editor';
import { useToday } from '@/hooks/use-today';
import { countDaysBetween } from '@/lib/dates/date-key';
import { advancePlan } from '@/lib/plan/scheduling';
import { usePlayer } from '@/lib/player/player-store';

/**
 * Stores the carry-over or completion that `usePlan` displays. It waits for an entitlement, for a
 * class that may have started before midnight to close, and for the server to confirm the date.
 */
export function usePlanAdvancement(): void {
  const plan = useMemberData((data) => data.plan);
  const serverDate = useMemberData((data) => data.serverDate);
  const isClassOpen = usePlayer((player) => player.request !== null);
  const today = useToday();
  const isEntitled = useIsEntitled();
  const editPlan = usePlanEditor();
  const lastAttempt = useRef('');
  // Every time zone is within one day of the server's UTC date.
  const canStore = isEntitled && !isClassOpen && Math.abs(countDaysBetween(serverDate, today)) <= 1;

  useEffect(() => {
    if (!canStore) lastAttempt.current = '';
    if (!plan || !canStore || advancePlan(plan, today) === plan) return;
    // One attempt per revision and day, so that an operation which the server refuses cannot loop.
    const attempt = `${plan.id}:${plan.revision}:${today}`;
    if (attempt !== lastAttempt.current) editPlan({ kind: 'advance' });
    lastAttempt.current = attempt;
  }, [plan, today, canStore, editPlan]);
}
