import type { ClassItem, Plan, ProgramDetail } from '@/lib/api/generated';
import type { DateKey } from '@/lib/dates/date-key';
import { applyPlanEdit, type PlanEdit } from '@/lib/plan/edits';
import { listPendingSessions } from '@/lib/plan/sessions';

export type ProgramClass = {
  /** Counts from 1 across all weeks. */
  sessionNumber: number;
  week: number;
  classItem: ClassItem;
};

export function listProgramClasses({ sessions, classes }: ProgramDetail): ProgramClass[] {
  return [...sessions]
    .sort((first, second) => first.week - second.week || first.order - second.order)
    .flatMap(({ week, classId }, index) => {
      const classItem = classes.find(({ id }) => id === classId);
      return classItem ? [{ sessionNumber: index + 1, week, classItem }] : [];
    });
}

/** Sessions do not store their program, so this looks for its last class among the pending ones. */
export function isProgramInPlan(plan: Plan, program: ProgramDetail): boolean {
  const lastClassId = listProgramClasses(program).at(-1)?.classItem.id;
  return listPendingSessions(plan).some(
    ({ origin, classId }) => origin === 'program' && classId === lastClassId,
  );
}

/** Returns the dates that `edit` would give to the program's first and last sessions. */
export function getProgramDates(
  plan: Plan,
  edit: Extract<PlanEdit, { kind: 'addProgram' }>,
  today: DateKey,
): { firstDate: DateKey; lastDate: DateKey } {
  const addedIds = new Set(edit.sessions.map(({ id }) => id));
  const dates = applyPlanEdit(plan, edit, today)
    .sessions.filter(({ id }) => addedIds.has(id))
    .map(({ scheduledDate }) => scheduledDate);
  return { firstDate: dates[0] ?? today, lastDate: dates.at(-1) ?? today };
}
