import { useClassesById, useMemberData } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-today';
import type { ClassItem, Plan, PlannedSession } from '@/lib/api/generated';
import { advancePlan } from '@/lib/plan/scheduling';

export type SessionWithClass = PlannedSession & { classItem: ClassItem };

/** Returns the plan as of today: overdue sessions are carried over, or the plan is completed. */
export function usePlan(): Plan | null {
  const plan = useMemberData((data) => data.plan);
  const today = useToday();
  return plan && advancePlan(plan, today);
}

/** Returns the sessions of `usePlan()` in date order, each with its class. */
export function usePlanSessions(): SessionWithClass[] {
  const plan = usePlan();
  const classesById = useClassesById();
  return (plan?.sessions ?? []).flatMap((session) => {
    const classItem = classesById.get(session.classId);
    return classItem ? [{ ...session, classItem }] : [];
  });
}
