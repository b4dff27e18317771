import { getErrorStatus } from '@/lib/api/errors';
import { getSnapshot, updatePlan, type ClassItem, type Plan } from '@/lib/api/generated';
import { applyPlanOperation, type PlanOperation } from '@/lib/plan/edits';
import { includeClasses, type OperationHandler } from '@/lib/sync/operation-handler';

/** Applies `operation` to `plan`, uploads the result, and returns the server's plan. */
async function uploadEditedPlan(plan: Plan | null, operation: PlanOperation): Promise<Plan | null> {
  if (!plan) return null;
  const edited = applyPlanOperation(plan, operation);
  if (edited === plan) return plan;
  const response = await updatePlan({
    path: { id: plan.id },
    headers: { 'If-Match': String(plan.revision) },
    body: { ...edited, status: edited.status === 'active' ? 'active' : 'completed' },
  });
  return response.data;
}

const editPlan: OperationHandler<PlanOperation & { classes: ClassItem[] }> = {
  applyLocally: (snapshot, operation) => ({
    ...includeClasses(snapshot, operation.classes),
    plan: snapshot.plan && applyPlanOperation(snapshot.plan, operation),
  }),
  sendToServer: async (operation, snapshot) => {
    let base = snapshot;
    let plan: Plan | null;
    try {
      plan = await uploadEditedPlan(base.plan, operation);
    } catch (error) {
      if (getErrorStatus(error) !== 412) throw error;
      // The snapshot has the newer plan together with any classes that another device added to it.
      base = (await getSnapshot()).data;
      plan = await uploadEditedPlan(base.plan, operation);
    }
    const { classes } = includeClasses(base, operation.classes);
    return (current) => ({ ...includeClasses(current, classes), plan });
  },
};

export const planHandlers = { editPlan };
