import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useQueueOperation } from '@/hooks/use-account';
import { usePlan } from '@/hooks/use-plan';
import type { ClassItem } from '@/lib/api/generated';
import { getToday } from '@/lib/dates/date-key';
import { showToast } from '@/lib/feedback/toast';
import { applyPlanEdit, type PlanEdit } from '@/lib/plan/edits';
import { MAX_PLAN_SESSIONS } from '@/lib/plan/validation';

/** `classes` are the summaries of classes that `edit` adds. Returns false if nothing was queued. */
type EditPlan = (edit: PlanEdit, classes?: ClassItem[]) => boolean;

export function usePlanEditor(): EditPlan {
  const { t } = useTranslation();
  const plan = usePlan();
  const queueOperation = useQueueOperation();
  return (edit, classes = []) => {
    if (!plan) return false;
    const today = getToday();
    if (applyPlanEdit(plan, edit, today).sessions.length > MAX_PLAN_SESSIONS) {
      showToast(t('plan.full', { limit: MAX_PLAN_SESSIONS }), 'error');
      return false;
    }
    queueOperation({ type: 'editPlan', id: randomUUID(), planId: plan.id, today, edit, classes });
    return true;
  };
}
